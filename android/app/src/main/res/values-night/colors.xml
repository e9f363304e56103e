<resources>
    <color name="ground">#141210</color>
    <color name="accent">#7CC7D2</color>
    <color name="icon_ground">#0B5563</color>
</resources>
