<resources>
    <color name="background">#14171A</color>
    <color name="accent">#8DB9F7</color>
</resources>
