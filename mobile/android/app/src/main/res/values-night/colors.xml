<resources>
    <color name="app_background">#141517</color>
</resources>
