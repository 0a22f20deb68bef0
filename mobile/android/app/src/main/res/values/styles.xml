<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:colorBackground">@color/background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Shows the mark from the end of the system's splash screen until JS draws over it. -->
        <item name="android:windowBackground">@drawable/splash_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_icon</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>

    <style name="WidgetCornerTarget" parent="">
        <item name="android:layout_width">@dimen/widget_tap_target_size</item>
        <item name="android:layout_height">@dimen/widget_tap_target_size</item>
        <item name="android:background">@drawable/widget_ripple</item>
    </style>
</resources>
