<resources>
    <color name="page">#FFFFFF</color>
    <color name="action">#0F7048</color>
    <color name="ic_launcher_background">#0F7048</color>
</resources>
