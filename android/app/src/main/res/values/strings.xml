<resources>
    <string name="app_name">Kithbell</string>
</resources>
