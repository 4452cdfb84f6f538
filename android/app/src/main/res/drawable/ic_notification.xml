<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="-12"
        android:translateY="-13">
        <path
            android:fillColor="#FFFFFFFF"
            android:fillType="evenOdd"
            android:pathData="M45.2 18.2a4.2 4.2 0 0 1 5.6 0l18.6 16.6a5 5 0 0 1 1.6 3.7V52c0 4.6 1.6 7.8 4.8 11 1.9 1.9.6 5-2.1 5H22.3c-2.7 0-4-3.1-2.1-5 3.2-3.2 4.8-6.4 4.8-11V38.5a5 5 0 0 1 1.6-3.7zM39.5 72.5h17a8.5 8.5 0 0 1-17 0zM48 58.5c-6.5-4.2-10.3-8-10.3-12.4a5.5 5.5 0 0 1 10.3-2.7 5.5 5.5 0 0 1 10.3 2.7c0 4.4-3.8 8.2-10.3 12.4z" />
    </group>
</vector>
