<resources>
    <color name="brand">#087A54</color>
    <color name="primary">#087A54</color>
    <color name="background">#EEF2F0</color>
</resources>
