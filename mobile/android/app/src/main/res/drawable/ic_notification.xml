<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from theme/brandMark.ts by npm run generate. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12.28 1.55C12.46 3.48 14.84 4.67 14.84 6.77 14.84 8.42 13.56 9.53 12 9.53 10.44 9.53 9.16 8.42 9.16 6.87 9.16 5.86 9.62 5.13 10.26 4.48 10.35 5.03 10.63 5.4 10.99 5.58 10.81 4.03 11.27 2.56 12.28 1.55ZM9.25 10.53L14.75 10.53C15.39 10.53 15.85 10.99 15.85 11.63L15.85 18.05C15.85 18.69 15.39 19.15 14.75 19.15L12.73 19.15 12.73 21.72C12.73 22.72 11.27 22.72 11.27 21.72L11.27 19.15 9.25 19.15C8.61 19.15 8.15 18.69 8.15 18.05L8.15 11.63C8.15 10.99 8.61 10.53 9.25 10.53Z" />
</vector>
