<resources>
    <string name="app_name">Quartile</string>
</resources>
