<resources>
    <string name="app_name">OutfitFinder</string>
</resources>
