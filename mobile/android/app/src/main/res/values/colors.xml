<resources>
    <color name="brand">#7C3AED</color>
    <color name="app_background">#F5F0FF</color>
    <color name="call_background">#141517</color>
</resources>
