<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="@string/logo_squares_path"
        android:strokeColor="@android:color/white"
        android:strokeWidth="2.2" />
    <path
        android:fillColor="@android:color/white"
        android:pathData="@string/logo_circle_path" />
</vector>
