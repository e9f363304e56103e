"""Views of the labelled street photos, framed as shoppers' photos are."""

import json
from collections.abc import Callable, Iterator
from pathlib import Path
from random import Random
from typing import Any

from PIL import Image, ImageOps

from classes import INDEX_OF_STREET_LABEL
from views import CLOSE_PATCHES, GLANCE_PATCHES, PRODUCT_PATCHES, Corners, View, extent, render

FRIEND = 0.15


def has_bottom_on_top(photo: dict[str, Any]) -> bool:
    """A few labels call a denim shirt jeans."""
    bottoms = [item["box"] for item in photo["items"] if item["category"] == "bottom"]
    return any(top < 0.23 * photo["height"] for _, top, _, _ in bottoms)


class Street:
    def __init__(self, folder: Path) -> None:
        self.folder = folder
        photos = json.loads((folder / "train.json").read_text())
        self.names = [Path(p["image"]).stem for p in photos if not has_bottom_on_top(p)]
        labels = json.loads((folder / "labels.json").read_text())
        self.classes = [INDEX_OF_STREET_LABEL[label] for label in labels]

    def open(self, name: str) -> tuple[Image.Image, Image.Image]:
        picture = Image.open(self.folder / "photos" / f"{name}.jpg").convert("RGB")
        labels = Image.open(self.folder / "masks" / f"{name}.png")
        return picture, labels.point(self.classes + [0] * (256 - len(self.classes)))

    def in_turn(self, rng: Random) -> Iterator[str]:
        """Goes through the photos for ever, in a new order each time."""
        while True:
            yield from reversed(rng.sample(self.names, len(self.names)))

    def cut_out(self, name: str) -> tuple[Image.Image, Image.Image]:
        picture, mask = self.open(name)
        return picture.crop(extent(mask)), silhouette(mask).crop(extent(mask))

    def close(self, name: str, rng: Random) -> View:
        """The whole person with a little margin, as in the product's second look."""
        picture, mask = self.restage(name, rng)
        left, top, right, bottom = extent(mask)
        height = bottom - top
        corners = (
            max(0, left - height * rng.uniform(0.01, 0.1)),
            max(0, top - height * rng.uniform(0, 0.06)),
            min(picture.width, right + height * rng.uniform(0.01, 0.1)),
            min(picture.height, bottom + height * rng.uniform(0, 0.06)),
        )
        return render(cut(picture, mask, corners), CLOSE_PATCHES, rng)

    def part(self, name: str, rng: Random) -> View:
        """A person cut off at the waist, the thigh or the neck."""
        picture, mask = self.restage(name, rng, plain=0.4)
        left, top, right, bottom = extent(mask)
        height = bottom - top
        start, end = rng.choice(
            [(-0.03, rng.uniform(0.35, 0.8))] * 2 + [(rng.uniform(0.12, 0.45), 1.03)]
        )
        corners = (
            max(0, left - height * rng.uniform(0, 0.15)),
            max(0, top + height * start),
            min(picture.width, right + height * rng.uniform(0, 0.15)),
            min(picture.height, top + height * end),
        )
        patches = rng.choice([GLANCE_PATCHES, PRODUCT_PATCHES, CLOSE_PATCHES])
        return render(cut(picture, mask, corners), patches, rng)

    def glance(self, name: str, rng: Random, friend: float = FRIEND) -> View:
        """The whole photo, often with the person small in a wider frame."""
        picture, mask = self.restage(name, rng, friend=friend)
        if rng.random() < 0.6:
            height = round(picture.height * rng.uniform(1, 2.6))
            size = (max(picture.width, round(height * rng.uniform(0.56, 1.8))), height)
            at = (rng.randint(0, size[0] - picture.width), rng.randint(0, height - picture.height))
            frame, frame_mask = self.scenery(name, rng).resize(size), Image.new("L", size)
            frame.paste(picture, at, silhouette(mask) if rng.random() < 0.6 else None)
            frame_mask.paste(mask, at)
            picture, mask = frame, frame_mask
        return render(View(picture, mask, "worn"), GLANCE_PATCHES, rng)

    def empty(self, name: str, rng: Random) -> View:
        """The scenery beside the person."""
        picture = self.scenery(name, rng)
        picture = picture.resize((round(300 * rng.uniform(0.6, 1.8)), 300))
        return render(View(picture, Image.new("L", picture.size), "empty"), GLANCE_PATCHES, rng)

    def scenery(self, name: str, rng: Random) -> Image.Image:
        picture, mask = self.open(name)
        left, _, right, _ = extent(mask)
        start, end = (0, left) if left > picture.width - right else (right, picture.width)
        height = min(picture.height, (end - start) * 2)
        top = rng.uniform(0, picture.height - height)
        return picture.crop((start, top, end, top + height))

    def restage(
        self, name: str, rng: Random, plain: float = 0.12, friend: float = FRIEND
    ) -> tuple[Image.Image, Image.Image]:
        """Sometimes moves the person into a studio, or stands a companion behind them."""
        picture, mask = self.open(name)
        stage = picture.copy()
        if rng.random() < plain:
            stage = Image.new("RGB", picture.size, (rng.choice([255, 255, 235, 200]),) * 3)
        if rng.random() < friend:
            other, other_mask = self.open(rng.choice(self.names))
            scale = rng.uniform(0.7, 1)
            shift = rng.choice([-1, 1]) * rng.uniform(0.3, 0.5) + (1 - scale) / 2
            at = (round(picture.width * shift), round(picture.height * (1 - scale) / 2))
            shape = ImageOps.scale(silhouette(other_mask), scale)
            stage.paste(ImageOps.scale(other, scale), at, shape)
        stage.paste(picture, mask=silhouette(mask))
        angle = rng.gauss(0, 3)
        return stage.rotate(angle, Image.Resampling.BICUBIC), mask.rotate(angle)

    def framings(self) -> dict[str, Callable[[str, Random], View]]:
        return {"close": self.close, "part": self.part, "glance": self.glance, "empty": self.empty}


def silhouette(mask: Image.Image) -> Image.Image:
    return mask.point([0] + [255] * 255)


def cut(picture: Image.Image, mask: Image.Image, corners: Corners) -> View:
    return View(picture.crop(corners), mask.crop(corners), "worn")
