<?xml version="1.0" encoding="utf-8"?>
<!-- A debug build reaches Metro and a local server over plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="@raw/lets_encrypt_roots" />
        </trust-anchors>
    </base-config>
</network-security-config>
