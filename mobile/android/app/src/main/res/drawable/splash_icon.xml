<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from theme/brandMark.ts by npm run generate. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="#D6A832"
        android:pathData="M145.2 98.4C146 106.8 156.4 112 156.4 121.2 156.4 128.4 150.8 133.2 144 133.2 137.2 133.2 131.6 128.4 131.6 121.6 131.6 117.2 133.6 114 136.4 111.2 136.8 113.6 138 115.2 139.6 116 138.8 109.2 140.8 102.8 145.2 98.4ZM132 137.6L156 137.6C158.8 137.6 160.8 139.6 160.8 142.4L160.8 170.4C160.8 173.2 158.8 175.2 156 175.2L147.2 175.2 147.2 186.4C147.2 190.8 140.8 190.8 140.8 186.4L140.8 175.2 132 175.2C129.2 175.2 127.2 173.2 127.2 170.4L127.2 142.4C127.2 139.6 129.2 137.6 132 137.6Z" />
</vector>
