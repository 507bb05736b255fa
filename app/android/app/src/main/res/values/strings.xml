<resources>
    <string name="app_name">LiveRequests</string>
</resources>
