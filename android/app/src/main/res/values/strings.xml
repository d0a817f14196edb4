<resources>
    <string name="app_name">Maydan</string>
    <string name="requests_channel_name">Request updates</string>
</resources>
