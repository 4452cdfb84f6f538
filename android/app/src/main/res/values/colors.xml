<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#4338CA</color>
    <color name="accent">#4338CA</color>
    <color name="page">#FAF8F4</color>
</resources>
