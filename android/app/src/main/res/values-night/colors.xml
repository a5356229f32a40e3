<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#121216</color>
    <color name="app_primary">#FFD21F</color>
</resources>
