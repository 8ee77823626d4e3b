<resources>
    <string name="app_name">Spatial Mixer</string>
</resources>
