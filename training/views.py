"""A view is one picture as the backbone sees it, with what is known of its content."""

import math
from dataclasses import dataclass
from random import Random

from PIL import Image, ImageEnhance, ImageFilter, ImageOps

PATCH = 14
CELLS_PER_PATCH = 4

# The sizes at which the product looks: server/vision/detection/segment.ts.
GLANCE_PATCHES = 160
PRODUCT_PATCHES = 256
CLOSE_PATCHES = 400

Corners = tuple[float, float, float, float]


@dataclass
class View:
    picture: Image.Image
    mask: Image.Image | None
    scene: str
    product: str | None = None
    """The class that a shop's photo is known to show."""


def extent(mask: Image.Image) -> Corners:
    corners = mask.getbbox()
    if corners is None:
        raise ValueError("A mask shows nothing")
    return corners


def cell_size(picture: Image.Image) -> tuple[int, int]:
    return picture.width // PATCH * CELLS_PER_PATCH, picture.height // PATCH * CELLS_PER_PATCH


def fit(picture: Image.Image, patches: int) -> Image.Image:
    cols = round(math.sqrt(patches * picture.width / picture.height))
    return picture.resize((cols * PATCH, round(patches / cols) * PATCH), Image.Resampling.LANCZOS)


def render(view: View, patches: int, rng: Random) -> View:
    """Scales a view to whole patches, and varies its colour, sharpness and handedness."""
    picture = fit(view.picture, patches)
    mask = view.mask.resize(cell_size(picture), Image.Resampling.NEAREST) if view.mask else None
    if rng.random() < 0.5:
        picture = ImageOps.mirror(picture)
        mask = ImageOps.mirror(mask) if mask else None
    return View(vary(picture, rng), mask, view.scene, view.product)


def vary(picture: Image.Image, rng: Random) -> Image.Image:
    picture = ImageEnhance.Brightness(picture).enhance(rng.uniform(0.85, 1.25))
    picture = ImageEnhance.Contrast(picture).enhance(rng.uniform(0.8, 1.15))
    saturation = 0 if rng.random() < 0.06 else rng.uniform(0.7, 1.3)
    picture = ImageEnhance.Color(picture).enhance(saturation)
    if rng.random() < 0.1:
        picture = picture.filter(ImageFilter.GaussianBlur(rng.uniform(0.5, 1.2)))
    return picture
