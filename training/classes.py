"""What the head tells apart. server/vision/detection/classes.ts lists the same names in order."""

CLASSES = {
    "background": ["null"],
    "skin": ["skin"],
    "hair": ["hair"],
    "underwear": ["socks", "stockings", "tights", "bra", "panties", "intimate", "swimwear"],
    "top": [
        *("top", "blouse", "shirt", "t-shirt", "bodysuit"),
        *("sweater", "jumper", "sweatshirt", "hoodie"),
    ],
    "trousers": ["pants", "jeans", "leggings", "shorts"],
    "skirt": ["skirt"],
    "dress": ["dress", "romper"],
    "outerwear": ["coat", "jacket", "blazer", "cardigan", "vest", "cape", "suit"],
    "shoes": [
        *("shoes", "boots", "sneakers", "sandals", "heels"),
        *("pumps", "wedges", "flats", "loafers", "clogs"),
    ],
    "bag": ["bag", "purse", "wallet"],
    "hat": ["hat"],
    "scarf": ["scarf"],
    "belt": ["belt"],
    "glasses": ["sunglasses", "glasses"],
    "gloves": ["gloves"],
    "tie": ["tie"],
    "necklace": ["necklace"],
    "trinket": ["accessories", "watch", "bracelet", "ring", "earrings"],
}
INDEX = {name: index for index, name in enumerate(CLASSES)}
INDEX_OF_STREET_LABEL = {label: INDEX[name] for name, labels in CLASSES.items() for label in labels}

SCENES = ["empty", "worn", "unworn"]
