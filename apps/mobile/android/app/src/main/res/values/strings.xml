<resources>
    <string name="app_name">한소절</string>
</resources>
