<?xml version="1.0" encoding="utf-8"?>
<!--
    The root's id and clipToOutline keep Android 12 launchers from imposing their own corner radius.
    The bitmap is never mirrored, so neither are the tap targets.
-->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:clipToOutline="true"
    android:layoutDirection="ltr">

    <ImageView
        android:id="@+id/image"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:contentDescription="@null"
        android:scaleType="fitCenter" />

    <FrameLayout
        android:id="@+id/tap_body"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:background="@drawable/widget_ripple" />

    <!-- The centre target is the middle half of the width and of the height. -->
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:baselineAligned="false"
        android:gravity="center"
        android:orientation="horizontal"
        android:weightSum="2">

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="1"
            android:gravity="center"
            android:orientation="vertical"
            android:weightSum="2">

            <FrameLayout
                android:id="@+id/tap_center"
                android:layout_width="match_parent"
                android:layout_height="0dp"
                android:layout_weight="1"
                android:background="@drawable/widget_ripple" />
        </LinearLayout>
    </LinearLayout>

    <FrameLayout
        android:id="@+id/tap_privacy"
        style="@style/WidgetCornerTarget"
        android:layout_gravity="bottom|start" />

    <FrameLayout
        android:id="@+id/tap_refresh"
        style="@style/WidgetCornerTarget"
        android:layout_gravity="bottom|end" />

    <FrameLayout
        android:id="@+id/tap_settings"
        style="@style/WidgetCornerTarget"
        android:layout_gravity="top|end" />
</FrameLayout>
