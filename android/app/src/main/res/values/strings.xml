<resources>
    <string name="app_name">Maydan</string>
</resources>
