<resources>
    <string name="app_name">Mixer</string>
</resources>
