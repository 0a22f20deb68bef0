<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5,5L19,19M19,5L5,19"
        android:strokeColor="@color/text_primary"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
</vector>
