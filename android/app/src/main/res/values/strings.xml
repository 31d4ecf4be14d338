<resources>
    <string name="app_name">Ninepocket</string>
</resources>
