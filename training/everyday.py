"""Views like the photos that people post, made from the street photos and the shops' models."""

from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path
from random import Random

import numpy as np
from PIL import Image, ImageOps

from classes import INDEX
from props import add_chrome, any_colour, dim, hold_phone
from shops import Product, list_products
from street import Street, cut, silhouette
from views import CLOSE_PATCHES, GLANCE_PATCHES, PRODUCT_PATCHES, View, extent, render

Figure = tuple[Image.Image, Image.Image]
"""A picture and its mask."""

DYED = [INDEX[name] for name in ("top", "trousers", "skirt", "dress", "outerwear", "bag")]
NEVER_IN_STUDIOS = [INDEX[name] for name in ("bag", "hat", "scarf", "glasses", "gloves", "tie")]


def dye(picture: Image.Image, mask: Image.Image, rng: Random) -> Image.Image:
    """Gives each garment another hue and depth, so that 600 outfits are not learnt by heart."""
    classes, hsv = np.array(mask), np.array(picture.convert("HSV"))
    for index in DYED:
        cells = classes == index
        hsv[cells, 0] += np.uint8(rng.randrange(256))
        hsv[cells, 2] = 255 * (hsv[cells, 2] / 255) ** rng.uniform(0.65, 1.4)
    return Image.frombytes("HSV", picture.size, hsv.tobytes()).convert("RGB")


class Everyday:
    def __init__(self, data: Path, masks: Path) -> None:
        self.street = Street(data / "street")
        self.products = list(list_products(data / "shops"))
        self.models = [product for product in self.products if product.scene == "worn"]
        self.unworn = [product for product in self.products if product.scene == "unworn"]
        self.homes = [product for product in self.unworn if product.name.startswith("thrift")]
        self.masks = masks

    def open(self, product: Product) -> Figure:
        mask: Image.Image = Image.open(self.masks / f"{product.name}.png")
        if product.scene == "worn":
            mask = mask.point([0 if index in NEVER_IN_STUDIOS else index for index in range(256)])
        return product.open(), mask

    def surface(self, size: tuple[int, int], rng: Random) -> Image.Image:
        """A bed, a floor or a wall: a bare corner of a thrift photo, mirrored to fill the size."""
        while True:
            picture, mask = self.open(rng.choice(self.homes))
            side = round(min(picture.size) * rng.uniform(0.15, 0.35))
            left, top = (rng.choice([0, length - side]) for length in picture.size)
            corner = (left, top, left + side, top + side)
            if not mask.crop(corner).getbbox():
                break
        scale = max(size) / side / rng.uniform(1, 4)
        tile = np.array(ImageOps.scale(picture.crop(corner), scale))
        tiled = np.pad(tile, ((0, size[1]), (0, size[0]), (0, 0)), "symmetric")
        return Image.fromarray(tiled[: size[1], : size[0]])

    def backdrop(self, size: tuple[int, int], rng: Random) -> Image.Image:
        chance = rng.random()
        if chance < 0.5:
            return self.street.scenery(rng.choice(self.street.names), rng).resize(size)
        if chance < 0.8:
            return self.surface(size, rng)
        return Image.new("RGB", size, any_colour(rng, 190))

    def person(self, name: str, rng: Random, phone: float) -> Figure:
        """A street photo, sometimes dyed, moved indoors or holding a phone."""
        picture, mask = self.street.open(name)
        if rng.random() < 0.35:
            picture = dye(picture, mask, rng)
        if rng.random() < 0.2:
            picture = Image.composite(picture, self.backdrop(picture.size, rng), silhouette(mask))
        if rng.random() < phone:
            hold_phone(picture, mask, rng)
        return picture, mask

    def add_friends(self, picture: Image.Image, mask: Image.Image, rng: Random) -> None:
        """As tall as the person and touching them, before or behind. They count as background."""
        left, top, right, bottom = extent(mask)
        own = picture.copy()
        for side in rng.choice([[-1], [1], [-1, 1]]):
            friend, shape = self.street.cut_out(rng.choice(self.street.names))
            scale = (bottom - top) / friend.height * rng.uniform(0.9, 1.1)
            friend, shape = ImageOps.scale(friend, scale), ImageOps.scale(shape, scale)
            gap = (right - left + friend.width) / 2 * rng.uniform(0.5, 0.9)
            middle = (left + right) / 2 + side * gap
            at = (round(middle - friend.width / 2), round(bottom - friend.height))
            picture.paste(friend, at, shape)
            if rng.random() < 0.5:
                mask.paste(0, at, shape.point([0] * 128 + [255] * 128))
            picture.paste(own, mask=silhouette(mask))

    def framed(self, name: str, rng: Random, is_cut: bool, friends: float) -> View:
        """The close look at a person, whole or cut off anywhere from the waist to the ankle."""
        picture, mask = self.person(name, rng, phone=0.45 if is_cut else 0.15)
        if rng.random() < friends:
            self.add_friends(picture, mask, rng)
        angle = rng.gauss(0, rng.choice([2, 2, 8]))
        picture, mask = picture.rotate(angle, Image.Resampling.BICUBIC), mask.rotate(angle)
        _, top, _, bottom = extent(mask)
        start = rng.choice([-0.04] * 3 + [rng.uniform(0.08, 0.4)]) if is_cut else -0.04
        end = rng.uniform(max(0.38, start + 0.35), 0.92) if is_cut else 1.04
        top, bottom = (
            top + (bottom - top) * (at + rng.uniform(-0.02, 0.03)) for at in (start, end)
        )
        top, bottom = max(0, top), min(picture.height, bottom)
        left, _, right, _ = extent(mask.crop((0, top, picture.width, bottom)))
        before, after = ((bottom - top) * rng.uniform(0.01, 0.1) for _ in range(2))
        view = cut(
            picture, mask, (max(0, left - before), top, min(picture.width, right + after), bottom)
        )
        return add_chrome(view, 0.06, rng) if is_cut and rng.random() < 0.3 else view

    def model(self, rng: Random) -> View:
        """A shop's model, whose bare arms are large in the picture, out of the studio."""
        picture, mask = self.open(rng.choice(self.models))
        picture = Image.composite(picture, self.backdrop(picture.size, rng), silhouette(mask))
        left, top, right, bottom = extent(mask)
        return cut(picture, mask, (max(0, left - 30), top, min(mask.width, right + 30), bottom))

    def lessons(self) -> Iterator[list[View]]:
        """Each step's views. The shops' own and the glances keep what was learnt before."""
        rng, names = Random(3), self.street.in_turn(Random(4))
        while True:
            posted = [
                *(self.framed(next(names), rng, False, friends) for friends in (0, 0, 0.2, 0.8)),
                self.framed(next(names), rng, True, 0.25),
                self.model(rng) if rng.random() < 0.3 else self.framed(next(names), rng, True, 0),
            ]
            views = [indoors(render(view, CLOSE_PATCHES, rng), rng) for view in posted]
            product = rng.choice(self.products)
            patches = rng.choice([GLANCE_PATCHES, PRODUCT_PATCHES])
            views.append(render(View(*self.open(product), product.scene), patches, rng))
            framing = rng.choice([self.street.glance, self.street.glance, self.street.empty])
            yield [*views, indoors(framing(next(names), rng), rng)]


def indoors(view: View, rng: Random) -> View:
    return replace(view, picture=dim(view.picture, rng)) if rng.random() < 0.3 else view
