<!-- These repeat values of src/theme for what Android draws itself. -->
<resources>
    <color name="app_background">#F2F3F7</color>
    <color name="app_accent">#2853BD</color>
    <color name="ic_launcher_background">#EAF0FF</color>
</resources>
