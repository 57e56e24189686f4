<resources>
    <string name="app_name">DinoSteps</string>
</resources>
