<!-- From Android 12, allowBackup="false" no longer keeps the session token and the outbox from
     being copied to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
