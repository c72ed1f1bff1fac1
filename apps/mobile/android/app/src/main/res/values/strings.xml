<resources>
    <string name="app_name">Hansojeol</string>
</resources>
