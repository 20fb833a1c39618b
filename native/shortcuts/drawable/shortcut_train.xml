<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:fillColor="@color/iconBackground"
    android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0" />
  <path
    android:pathData="M15,21v6M19,17v14M19,24h10M29,17v14M33,21v6"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeWidth="2.5" />
</vector>
