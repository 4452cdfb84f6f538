<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="SplashTheme" parent="@style/AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_splash</item>
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
