<resources>
    <color name="brand">#1268BB</color>
    <color name="background">#F4F5F7</color>
    <color name="primary">#1268BB</color>
</resources>
