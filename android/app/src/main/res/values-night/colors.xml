<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#A5B4FC</color>
    <color name="page">#11132A</color>
</resources>
