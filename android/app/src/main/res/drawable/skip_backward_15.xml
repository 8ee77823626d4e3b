<!-- Takes the place of react-native-audio-api's drawable of this name: the skip is 10 seconds. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M12,1.5 v8 l-4.5,-4 z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:pathData="M12,5.5 a8,8 0 1,1 -8,8" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="1.1" android:strokeLineCap="round" android:strokeLineJoin="round"
        android:pathData="M8.6,11.7 l1.6,-0.8 v5.2 M12.9,12.2 a1.35,1.35 0 0,1 2.7,0 v2.6 a1.35,1.35 0 0,1 -2.7,0 z" />
</vector>
