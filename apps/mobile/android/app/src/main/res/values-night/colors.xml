<resources>
    <color name="page">#161719</color>
    <color name="action">#4DB882</color>
</resources>
