<resources>
    <string name="app_name">FeedErp</string>
</resources>
