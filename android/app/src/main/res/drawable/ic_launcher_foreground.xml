<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M34,46V34h12M62,34h12v12M74,62v12H62M46,74H34V62"
        android:strokeColor="@color/ink"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:fillColor="@color/action"
        android:fillType="evenOdd"
        android:pathData="M54,42a9,9 0,0 0,-9 9c0,6.5 9,16 9,16s9,-9.5 9,-16a9,9 0,0 0,-9 -9zM54,47.5a3.5,3.5 0,1 1,0 7a3.5,3.5 0,0 1,0 -7z" />
</vector>
