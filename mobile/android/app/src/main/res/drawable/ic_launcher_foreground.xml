<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from theme/brandMark.ts by npm run generate. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#D6A832"
        android:pathData="M54.63 30.25C55.04 34.63 60.46 37.33 60.46 42.13 60.46 45.88 57.54 48.38 54 48.38 50.46 48.38 47.54 45.88 47.54 42.33 47.54 40.04 48.58 38.38 50.04 36.92 50.25 38.17 50.88 39 51.71 39.42 51.29 35.88 52.33 32.54 54.63 30.25ZM47.75 50.67L60.25 50.67C61.71 50.67 62.75 51.71 62.75 53.17L62.75 67.75C62.75 69.21 61.71 70.25 60.25 70.25L55.67 70.25 55.67 76.08C55.67 78.38 52.33 78.38 52.33 76.08L52.33 70.25 47.75 70.25C46.29 70.25 45.25 69.21 45.25 67.75L45.25 53.17C45.25 51.71 46.29 50.67 47.75 50.67Z" />
</vector>
