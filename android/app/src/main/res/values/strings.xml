<resources>
    <string name="app_name">Orlio</string>
</resources>
