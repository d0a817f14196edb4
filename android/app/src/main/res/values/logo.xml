<resources>
    <!-- Path data in a 48 x 48 viewport, the geometry of assets/icons/logo.svg. -->
    <string name="logo_squares_path" translatable="false">M9,9H39V39H9Z M24,2.787L45.213,24L24,45.213L2.787,24Z</string>
    <string name="logo_circle_path" translatable="false">M18.5,24a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0Z</string>
</resources>
