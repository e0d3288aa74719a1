<resources>
    <color name="brand">#7C3AED</color>
</resources>
