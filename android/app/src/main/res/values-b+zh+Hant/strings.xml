<resources>
    <string name="app_name">小恐龍學堂</string>
</resources>
