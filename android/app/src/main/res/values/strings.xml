<resources>
    <string name="app_name">Fieldframe</string>
</resources>
