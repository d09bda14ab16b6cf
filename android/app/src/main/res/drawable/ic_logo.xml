<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <path
        android:pathData="M45,11A24,24 0 1 0 45,45"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
    <path
        android:pathData="M37.2,18.8A13,13 0 1 0 37.2,37.2"
        android:strokeAlpha="0.6"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
    <path
        android:fillColor="#ECAD0D"
        android:pathData="M41,28A5,5 0 1 0 51,28A5,5 0 1 0 41,28Z" />
</vector>
