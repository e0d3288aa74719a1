<!-- Generated from assets/icon.svg by scripts/generateIcons.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-30" android:translateY="-30">
        <path android:fillColor="#FFFFFF" android:pathData="M37 72V49a17 17 0 0 1 34 0v23h2.25a1.75 1.75 0 0 1 0 3.5h-38.5a1.75 1.75 0 0 1 0 -3.5zM40.5 72h27V49a13.5 13.5 0 0 0 -27 0zM42.6 69.9V49c0 -5.4 3.6 -9.3 8.1 -9.3c4.7 0 8.1 5 8.1 10.9v15.3zM55 54.2a1.6 1.6 0 0 0 0 3.2a1.6 1.6 0 0 0 0 -3.2z" />
    </group>
</vector>
