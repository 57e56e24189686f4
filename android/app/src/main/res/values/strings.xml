<resources>
    <string name="app_name">Dino Steps</string>
</resources>
