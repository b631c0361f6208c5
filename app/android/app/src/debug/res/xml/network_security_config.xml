<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces the release's file in debug builds, which load their JavaScript from Metro over plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
