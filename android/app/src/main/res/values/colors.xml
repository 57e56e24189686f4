<resources>
    <color name="app_background">#FEF7EA</color>
    <color name="app_primary">#6462AC</color>
</resources>
