<?xml version="1.0" encoding="utf-8"?>
<!-- The values of src/theme/colors.ts. -->
<resources>
    <color name="app_background">#FBFAF5</color>
    <color name="app_primary">#1A1A2E</color>
    <color name="ic_launcher_background">#1A1A2E</color>
</resources>
