<!-- The background and accent are the surface and primary colours of src/styles/theme.ts, here and in values-night. -->
<resources>
    <color name="brand">#1557B0</color>
    <color name="background">#FFFFFF</color>
    <color name="accent">#1557B0</color>
</resources>
