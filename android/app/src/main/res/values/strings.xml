<resources>
    <string name="app_name">Campanile</string>
</resources>
