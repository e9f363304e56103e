<resources>
    <color name="ground">#FAF6EF</color>
    <color name="accent">#0B5563</color>
    <color name="icon_ground">#0B5563</color>
</resources>
