"""Collages, flat lays and grids of products."""

from random import Random

from PIL import Image, ImageFilter, ImageOps

from classes import INDEX
from everyday import Everyday, Figure, dye
from props import BLACK, write
from shops import Product
from staging import FIRST_PIECE, SIDE, numbered, place, places, scaled, stage
from views import View, extent

SMALL = ["shoes", "bag", "hat", "glasses", "belt", "trinket", "scarf"]
LARGE = ["top", "top", "trousers", "trousers", "skirt", "dress", "outerwear"]


def only(mask: Image.Image, index: int, value: int = 255) -> Image.Image:
    return mask.point([value if at == index else 0 for at in range(256)])


def paired(figure: Figure, rng: Random) -> Figure:
    """Two shoes or two earrings are one piece."""
    width, height = figure[0].size
    step = round(width * rng.uniform(0.9, 1.25))
    pair = Image.new("RGB", (step + width, height)), Image.new("L", (step + width, height))
    for whole, part in zip(pair, figure, strict=True):
        whole.paste(part)
        whole.paste(ImageOps.mirror(part), (step, 0), ImageOps.mirror(figure[1]))
    return pair


class Collages:
    def __init__(self, everyday: Everyday) -> None:
        self.everyday = everyday
        self.street = everyday.street
        self.stock = {
            name: [product for product in everyday.products if product.shows == name]
            for name in SMALL + LARGE
        }

    def product(self, name: str, rng: Random) -> Product:
        unworn = [product for product in self.stock[name] if product.scene == "unworn"]
        return rng.choice(unworn if rng.random() < 0.7 else self.stock[name])

    def piece(self, name: str, rng: Random) -> Figure:
        """Cut out of a shop's photo, or off a person where the shops have few."""
        from_street = {"glasses": 1, "bag": 0.65, "dress": 0.2, "skirt": 0.2, "shoes": 0.15}
        is_street = rng.random() < from_street.get(name, 0)
        while True:
            if is_street:
                picture, mask = self.street.open(rng.choice(self.street.names))
            else:
                picture, mask = self.everyday.open(self.product(name, rng))
            shape = only(mask, INDEX[name])
            corners = shape.getbbox()
            if corners and corners[2] - corners[0] >= 40:
                break
        if rng.random() < 0.3:
            picture = dye(picture, mask, rng)
        picture, shape = picture.crop(corners), shape.crop(corners)
        if rng.random() < 0.08:
            picture = picture.filter(ImageFilter.MedianFilter(5)).quantize(4).convert("RGB")
        angle = rng.gauss(0, rng.choice([0, 4, 18]))
        turned = [p.rotate(angle, Image.Resampling.BILINEAR, expand=True) for p in (picture, shape)]
        return turned[0].crop(extent(turned[1])), turned[1].crop(extent(turned[1]))

    def collage(self, rng: Random, count: int = 0) -> View:
        """Cut-outs on a plain ground, or clothes on a bed or a floor, touching a little."""
        view = stage(self.everyday, rng, textured=0.45)
        count = count or rng.choice([2, 2, 3, 3, 4, 4, 4, 5, 5, 5, 6, 7, 9, 12])
        swell, disorder = rng.uniform(0.8, 1.4) if count > 1 else 0.95, rng.uniform(0.03, 0.14)
        has_shadows = rng.random() < 0.4
        spots = places(count, view.picture.size, rng)
        for number, (left, top, right, bottom) in enumerate(rng.sample(spots, count), FIRST_PIECE):
            is_small = rng.random() < (0.42 if count > 1 else 0.8)
            name = rng.choice([*SMALL, "shoes", "shoes", "bag", "trinket"] if is_small else LARGE)
            figure = self.piece(name, rng)
            if name in ("shoes", "trinket") and rng.random() < 0.4:
                figure = paired(figure, rng)
            if count > 3 and rng.random() < 0.02:
                figure, number = self.street.cut_out(rng.choice(self.street.names)), 1
            width, height = right - left, bottom - top
            scale = min(width / figure[0].width, height / figure[0].height) * swell
            figure = scaled(figure, scale * rng.uniform(0.45 if is_small else 0.85, 1))
            x = (left + right - figure[0].width) / 2 + width * rng.gauss(0, disorder)
            y = (top + bottom - figure[0].height) / 2 + height * rng.gauss(0, disorder)
            if has_shadows:
                shadow = figure[1].filter(ImageFilter.BoxBlur(3)).point(lambda value: value // 3)
                view.picture.paste(BLACK, (round(x) + 3, round(y) + 4), shadow)
            place(view, figure, (x, y), number)
        for _ in range(rng.choice([0, 0, 0, 1, 3])):
            write(view.picture, (SIDE * rng.random(), SIDE * rng.random()), BLACK, rng)
        return view

    def grid(self, rng: Random) -> View:
        """Separate photos, each of one product, which a shop's model may wear."""
        view = stage(self.everyday, rng, textured=0)
        assert view.mask
        gutter, is_filled = rng.choice([0, 2, 6, 14]), rng.random() < 0.5
        models = rng.choice([0, 0, 0.3, 0.6, 1])
        spots = places(rng.choice([2, 3, 3, 4, 4, 4, 5, 5, 6, 9]), view.picture.size, rng)
        for number, (left, top, right, bottom) in enumerate(spots, FIRST_PIECE):
            product = rng.choice(self.everyday.unworn)
            # Models in one row are a group of people.
            if spots[0][1] != spots[-1][1] and len(spots) > 2 and rng.random() < models:
                product = rng.choice(self.everyday.models)
            elif rng.random() < 0.25:
                product = self.product(rng.choice(["shoes", "bag", "trinket", "hat"]), rng)
            picture, mask = self.everyday.open(product)
            size = (round(right - left) - 2 * gutter, round(bottom - top) - 2 * gutter)
            resize = (
                ImageOps.fit if is_filled and 0.6 < size[0] / size[1] < 1.3 else ImageOps.contain
            )
            picture, shape = resize(picture, size), resize(only(mask, INDEX[product.shows]), size)
            at = ((left + right - picture.width) / 2, (top + bottom - picture.height) / 2)
            view.picture.paste(picture, (round(at[0]), round(at[1])))
            place(view, (picture, shape), at, number)
        return view

    def one_product(self, rng: Random) -> View:
        if rng.random() < 0.35:
            return self.collage(rng, count=1)
        product = rng.choice(self.everyday.products)
        if rng.random() < 0.35:
            product = self.product(rng.choice(["shoes", "shoes", "trinket", "bag", "scarf"]), rng)
        if product.scene == "worn" and rng.random() < 0.5:
            view = self.everyday.model(rng)
        else:
            view = View(*self.everyday.open(product), product.scene)
        assert view.mask
        view.mask = numbered(view.mask, 1 if view.scene == "worn" else FIRST_PIECE)
        return view
