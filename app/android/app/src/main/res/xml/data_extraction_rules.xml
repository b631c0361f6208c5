<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" alone does not stop the cache and tokens being copied to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
