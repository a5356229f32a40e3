<?xml version="1.0" encoding="utf-8"?>
<!-- The logo's 100 units fill the central 72 dp, which a launcher's mask shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path
            android:pathData="M48,71 A23,23 0 1 1 71,48"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="13" />
        <path
            android:fillColor="#FFD21F"
            android:pathData="M53,53 H81 A28,28 0 0 1 53,81 Z" />
    </group>
</vector>
