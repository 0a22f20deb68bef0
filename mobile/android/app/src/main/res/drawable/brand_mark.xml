<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from theme/brandMark.ts by npm run generate. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#D6A832"
        android:pathData="M12.3 0.6C12.5 2.7 15.1 4 15.1 6.3 15.1 8.1 13.7 9.3 12 9.3 10.3 9.3 8.9 8.1 8.9 6.4 8.9 5.3 9.4 4.5 10.1 3.8 10.2 4.4 10.5 4.8 10.9 5 10.7 3.3 11.2 1.7 12.3 0.6ZM9 10.4L15 10.4C15.7 10.4 16.2 10.9 16.2 11.6L16.2 18.6C16.2 19.3 15.7 19.8 15 19.8L12.8 19.8 12.8 22.6C12.8 23.7 11.2 23.7 11.2 22.6L11.2 19.8 9 19.8C8.3 19.8 7.8 19.3 7.8 18.6L7.8 11.6C7.8 10.9 8.3 10.4 9 10.4Z" />
</vector>
