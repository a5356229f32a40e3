<?xml version="1.0" encoding="utf-8"?>
<!-- The logo at 100 dp, centred on the launch screen's 288 dp icon canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="94" android:translateY="94">
        <path
            android:fillColor="#1A1A2E"
            android:pathData="M26,0 H74 A26,26 0 0 1 100,26 V74 A26,26 0 0 1 74,100 H26 A26,26 0 0 1 0,74 V26 A26,26 0 0 1 26,0 Z" />
        <path
            android:pathData="M48,71 A23,23 0 1 1 71,48"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="13" />
        <path
            android:fillColor="#FFD21F"
            android:pathData="M53,53 H81 A28,28 0 0 1 53,81 Z" />
    </group>
</vector>
