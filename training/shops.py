"""Views of the sample shops' photos. Each is known to show its product, but has no mask."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from random import Random
from xml.etree import ElementTree

from PIL import Image, ImageOps

from views import GLANCE_PATCHES, PRODUCT_PATCHES, View, render

# Arcade's rights are not stated, so no network learns from it.
SHOPS = ["luma", "thrift", "venia"]
WORN_IN_STUDIOS = {"top", "trousers", "skirt", "dress", "outerwear"}
TYPES_OF_CLASS = {
    "top": [
        *("T-Shirt", "Longsleeve", "Shirt", "Hoodie", "Polo", "Top", "Blouse", "Tees", "Tanks"),
        *("Hoodies & Sweatshirts", "Blouses & Shirts", "Bras & Tanks", "Sweaters"),
    ],
    "trousers": ["Pants", "Shorts", "Pants & Shorts"],
    "skirt": ["Skirt", "Skirts"],
    "dress": ["Dress", "Dresses"],
    "outerwear": ["Outwear", "Jackets", "Blazer"],
    "shoes": ["Shoes"],
    "bag": ["Bags"],
    "hat": ["Hat"],
    "scarf": ["Scarves"],
    "belt": ["Belts"],
    "trinket": ["Watches", "Jewelry"],
}
CLASS_OF_TYPE = {kind: name for name, kinds in TYPES_OF_CLASS.items() for kind in kinds}


@dataclass
class Product:
    name: str
    path: Path
    shows: str
    scene: str

    @property
    def view_name(self) -> str:
        return f"shop_{self.name}_0"

    def open(self) -> Image.Image:
        return ImageOps.exif_transpose(Image.open(self.path)).convert("RGB")

    def view(self, rng: Random) -> View:
        patches = rng.choice([GLANCE_PATCHES, PRODUCT_PATCHES])
        return render(View(self.open(), None, self.scene, self.shows), patches, rng)


def read_feed(path: Path) -> list[dict[str, str]]:
    if path.suffix == ".xml":
        items = ElementTree.parse(path).iter("item")
        return [{f.tag.rpartition("}")[2]: f.text or "" for f in item} for item in items]
    with path.open(encoding="utf-8") as file:
        return list(csv.DictReader(file, delimiter="\t" if path.suffix == ".tsv" else ","))


def list_products(folder: Path) -> Iterator[Product]:
    for shop in SHOPS:
        feed = next((folder / shop).glob("feed.*"))
        for row in read_feed(feed):
            # The other half of the thrift shop is kept for the Unworn measure.
            if shop == "thrift" and row["id"][0] > "7":
                continue
            shows = CLASS_OF_TYPE[row["product_type"].split(" > ")[-1]]
            if "cardigan" in row["title"].lower():
                shows = "outerwear"
            scene = "worn" if shop != "thrift" and shows in WORN_IN_STUDIOS else "unworn"
            yield Product(f"{shop}-{row['id']}", feed.parent / row["image_link"], shows, scene)
