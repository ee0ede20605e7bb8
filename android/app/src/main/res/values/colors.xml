<!-- The light values of src/theme/palettes.ts. -->
<resources>
    <color name="background">#f6f7f9</color>
    <color name="primary">#047857</color>
</resources>
