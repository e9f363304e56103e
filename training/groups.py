"""Pictures of one person or several."""

from random import Random

from PIL import Image

from everyday import Everyday
from props import WHITE
from staging import SIDE, numbered, place, places, scaled, stage
from street import cut, silhouette
from views import View, extent


def around(view: View, rng: Random, cut_off: float) -> View:
    """Frames the people loosely, and sometimes cuts them off."""
    assert view.mask
    left, top, right, bottom = extent(view.mask)
    height = bottom - top
    start, end = -rng.uniform(0, 0.15), rng.uniform(1, 1.12)
    if rng.random() < cut_off:
        start, end = rng.choice(
            [(start, rng.uniform(0.35, 0.85))] * 4 + [(rng.uniform(0.1, 0.45), end)]
        )
    before, after = (height * (end - start) * rng.uniform(-0.02, 0.3) for _ in range(2))
    corners = (
        max(0, left - before),
        max(0, top + height * start),
        min(view.picture.width, right + after),
        min(view.picture.height, top + height * end),
    )
    return cut(view.picture, view.mask, corners)


class Groups:
    def __init__(self, everyday: Everyday) -> None:
        self.everyday = everyday
        self.street = everyday.street

    def group(self, rng: Random) -> View:
        """Friends side by side, often touching. One stands in their own photo."""
        count = rng.choice([2, 2, 2, 3, 3, 3, 4, 5])
        figures = [
            self.everyday.person(name, rng, 0.05) for name in rng.sample(self.street.names, count)
        ]
        if rng.random() < 0.18:
            models = [p for p in self.everyday.models if p.shows not in ("trousers", "skirt")]
            dressed = [p for p in models if p.shows == "dress"]
            figures = [
                self.everyday.open(rng.choice(rng.choice([models, dressed]))) for _ in figures
            ]
        is_strips, closeness = rng.random() < 0.2, rng.choice([0.55, 0.7, 0.85, 1.2])
        tall, right, placed = SIDE * 0.75, 0.0, []
        for picture, mask in figures:
            left, top, end, bottom = extent(mask)
            scale = tall / (bottom - top) * rng.uniform(rng.choice([0.55, 0.9, 0.9, 0.9]), 1.05)
            figure, width = scaled((picture, silhouette(mask)), scale), (end - left) * scale
            step = figure[0].width if is_strips else width * (closeness + rng.uniform(0, 0.25))
            x = right if is_strips else right + step / 2 - (left + end) / 2 * scale
            placed.append((figure, (x + SIDE / 2, SIDE * rng.uniform(0.87, 0.9) - bottom * scale)))
            right += step
        size = (round(right) + SIDE, SIDE)
        view = View(self.everyday.backdrop(size, rng), Image.new("L", size), "worn")
        if figures[0][0].getpixel((0, 0)) == WHITE and rng.random() < 0.7:
            view.picture.paste(WHITE, (0, 0, *size))
        hosts = placed if is_strips else rng.sample(placed, rng.randrange(2))
        for (picture, _), (x, y) in hosts:
            view.picture.paste(picture, (round(x), round(y)))
        for number, (figure, at) in enumerate(rng.sample(placed, count), 1):
            place(view, figure, at, number)
        return around(view, rng, cut_off=0.35)

    def album(self, rng: Random) -> View:
        """A grid of separate photos of outfits."""
        view = stage(self.everyday, rng, textured=0)
        spots = places(rng.choice([2, 3, 4, 4, 6]), view.picture.size, rng)
        for number, (left, top, right, bottom) in enumerate(spots, 1):
            picture, mask = self.everyday.person(rng.choice(self.street.names), rng, 0.1)
            scale = min((right - left) / picture.width * 1.1, (bottom - top) / picture.height)
            figure = scaled((picture, silhouette(mask)), scale)
            view.picture.paste(figure[0], (round(left), round(top)))
            place(view, figure, (left, top), number)
        view.scene = "worn"
        return view

    def one_person(self, rng: Random) -> View:
        name = rng.choice(self.street.names)
        picture, mask = self.everyday.person(name, rng, 0.2)
        view = View(picture, numbered(mask, 1), "worn")
        return view if rng.random() < 0.3 else around(view, rng, cut_off=0.7)
