<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="115.2"
    android:viewportHeight="115.2">
    <group android:translateX="33.6" android:translateY="33.6">
        <path
            android:pathData="@string/logo_squares_path"
            android:strokeColor="@color/launch_logo"
            android:strokeWidth="2.2" />
        <path
            android:fillColor="@color/launch_logo"
            android:pathData="@string/logo_circle_path" />
    </group>
</vector>
