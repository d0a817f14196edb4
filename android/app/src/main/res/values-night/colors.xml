<resources>
    <color name="colorAccent">#F58BA3</color>
</resources>
