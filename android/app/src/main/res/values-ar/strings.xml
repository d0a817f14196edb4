<resources>
    <string name="app_name">ميدان</string>
    <string name="requests_channel_name">تحديثات الطلبات</string>
</resources>
