<resources>
    <string name="app_name">Outfit Finder</string>
    <string name="share_failed">Couldn’t read this share. Try a screenshot instead.</string>
    <string name="share_too_large">This picture is over 50 MB. Try a screenshot of it.</string>
</resources>
