<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Kithbell</string>
    <string name="check_text">Check for scam</string>
    <string name="warnings_channel">Scam warnings</string>
</resources>
