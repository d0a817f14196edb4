<resources>
    <color name="launch_background">#0B0A0C</color>
    <color name="launch_logo">#F58BA3</color>
    <color name="brand_gradient_start">#A01A40</color>
    <color name="brand_gradient_end">#5A0D24</color>
    <!-- react-native-notifications looks this color up by name to tint notification_icon. -->
    <color name="colorAccent">#8A1538</color>
</resources>
