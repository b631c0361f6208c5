<resources>
    <string name="app_name">Feed ERP</string>
</resources>
