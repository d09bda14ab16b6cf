<resources>
    <string name="app_name">Certame</string>
</resources>
