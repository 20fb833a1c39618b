<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:fillColor="@color/iconBackground"
    android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0" />
  <path
    android:pathData="M17,24h14M24,17v14"
    android:strokeColor="@android:color/white"
    android:strokeLineCap="round"
    android:strokeWidth="2.5" />
</vector>
