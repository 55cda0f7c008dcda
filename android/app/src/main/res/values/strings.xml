<resources>
    <string name="app_name">Korak</string>
</resources>
