<resources>
    <color name="app_background">#0B0E14</color>
    <color name="app_accent">#8AABFF</color>
</resources>
