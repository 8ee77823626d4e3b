<!-- Written by assets/icon/draw.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:strokeColor="#55555A" android:strokeWidth="1.6" android:pathData="M29.00,54.00 a25,25 0 1,0 50,0 a25,25 0 1,0 -50,0 z" />
    <path android:strokeColor="#77777D" android:strokeWidth="1.6" android:pathData="M39.50,54.00 a14.5,14.5 0 1,0 29,0 a14.5,14.5 0 1,0 -29,0 z" />
    <path android:fillColor="#F2F2F2" android:pathData="M49.00,54.00 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0 z" />
    <path android:fillColor="#FF492F" android:pathData="M64.68,36.32 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 z" />
    <path android:fillColor="#FF492F" android:pathData="M35.77,49.04 a4.6,4.6 0 1,0 9.2,0 a4.6,4.6 0 1,0 -9.2,0 z" />
    <path android:fillColor="#FF492F" android:pathData="M56.87,78.15 a3.6,3.6 0 1,0 7.2,0 a3.6,3.6 0 1,0 -7.2,0 z" />
</vector>
