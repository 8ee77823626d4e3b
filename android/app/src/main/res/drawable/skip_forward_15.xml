<!-- Takes the place of react-native-audio-api's drawable of this name: the skip is 30 seconds. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M12,1.5 v8 l4.5,-4 z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:pathData="M12,5.5 a8,8 0 1,0 8,8" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="1.1" android:strokeLineCap="round" android:strokeLineJoin="round"
        android:pathData="M8.5,10.9 h1.1 a1.3,1.3 0 0,1 0,2.6 a1.3,1.3 0 0,1 0,2.6 h-1.1 M12.9,12.2 a1.35,1.35 0 0,1 2.7,0 v2.6 a1.35,1.35 0 0,1 -2.7,0 z" />
</vector>
