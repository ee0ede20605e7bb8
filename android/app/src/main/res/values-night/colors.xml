<!-- The dark values of src/theme/palettes.ts. -->
<resources>
    <color name="background">#0a0a0f</color>
    <color name="primary">#10b981</color>
</resources>
