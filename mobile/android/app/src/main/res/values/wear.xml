<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities">
    <!-- The watch app finds the phone by this capability. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>foyer_phone</item>
    </string-array>
</resources>
