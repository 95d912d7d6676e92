<?xml version="1.0" encoding="utf-8"?>
<!-- The vector drawable form of assets/icon/app-icon-monochrome.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:scaleX="0.66"
        android:scaleY="0.66"
        android:translateX="174"
        android:translateY="184">
        <path
            android:pathData="M198,500a266,266 0 1,0 532,0a266,266 0 1,0 -532,0Z"
            android:fillColor="#00000000"
            android:strokeColor="#000000"
            android:strokeWidth="64" />
        <path
            android:pathData="M525 525.3L651 525.3A170 170 0 0 1 614.1 614.4ZM489.3 561L578.4 650.1A170 170 0 0 1 489.3 687ZM438.7 561L438.7 687A170 170 0 0 1 349.6 650.1ZM403 525.3L313.9 614.4A170 170 0 0 1 277 525.3ZM403 474.7L277 474.7A170 170 0 0 1 313.9 385.6ZM438.7 439L349.6 349.9A170 170 0 0 1 438.7 313ZM489.3 439L489.3 313A170 170 0 0 1 578.4 349.9ZM525 474.7L614.1 385.6A170 170 0 0 1 651 474.7Z"
            android:fillColor="#000000"
            android:strokeColor="#000000"
            android:strokeLineJoin="round"
            android:strokeWidth="28" />
        <path
            android:pathData="M738,730a68,68 0 1,0 136,0a68,68 0 1,0 -136,0Z"
            android:fillColor="#000000" />
    </group>
</vector>
