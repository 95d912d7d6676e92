<resources>
    <color name="primary">#44C391</color>
    <color name="background">#14171A</color>
</resources>
