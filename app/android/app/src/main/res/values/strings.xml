<resources>
    <string name="app_name">Live Requests</string>
</resources>
