<resources>
    <string name="app_name">Rooftop Radar</string>
</resources>
