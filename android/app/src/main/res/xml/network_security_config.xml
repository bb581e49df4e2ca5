<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <!-- Android 7.0 has none of these. app/build.gradle writes the file. -->
            <certificates src="@raw/lets_encrypt_roots" />
        </trust-anchors>
    </base-config>
</network-security-config>
