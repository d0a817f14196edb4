<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="102"
    android:viewportHeight="102">
    <group android:translateX="27" android:translateY="27">
        <path
            android:pathData="@string/logo_squares_path"
            android:strokeColor="@android:color/white"
            android:strokeWidth="2.2" />
        <path
            android:fillColor="@android:color/white"
            android:pathData="@string/logo_circle_path" />
    </group>
</vector>
