<resources>
    <string name="app_name">Ulvekort</string>
</resources>
