<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="check_text">Revisar si es estafa</string>
    <string name="warnings_channel">Avisos de estafa</string>
</resources>
