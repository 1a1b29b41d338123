<resources>
    <string name="app_name">Gridcall</string>
</resources>
