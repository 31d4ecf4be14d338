<resources>
    <color name="background">#111317</color>
    <color name="primary">#5AB0F7</color>
</resources>
