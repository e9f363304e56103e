"""The mix of pictures from which the layout head learns."""

from collections.abc import Callable
from random import Random

from PIL import ImageDraw

from collages import Collages
from everyday import Everyday, indoors
from groups import Groups
from props import add_chrome, any_colour
from staging import SIDE, numbered, stage
from views import CLOSE_PATCHES, GLANCE_PATCHES, View, render


class Arrangements:
    def __init__(self, everyday: Everyday) -> None:
        self.everyday = everyday
        self.street = everyday.street
        self.collages = Collages(everyday)
        self.groups = Groups(everyday)

    def nothing(self, rng: Random) -> View:
        view = stage(self.everyday, rng, textured=0)
        view.picture, view.scene = self.everyday.backdrop(view.picture.size, rng), "empty"
        for _ in range(rng.choice([0, 0, 2])):
            at = (SIDE * rng.random(), SIDE * rng.random())
            ImageDraw.Draw(view.picture).circle(at, rng.uniform(10, 90), any_colour(rng))
        return view

    def view(self, rng: Random) -> View:
        shares: dict[Callable[[Random], View], int] = {
            self.collages.collage: 24,
            self.collages.grid: 12,
            self.groups.group: 24,
            self.groups.album: 3,
        }
        shares |= {self.groups.one_person: 12, self.collages.one_product: 21, self.nothing: 4}
        if rng.random() < 0.06:
            far = self.street.glance(rng.choice(self.street.names), rng, friend=0)
            assert far.mask
            return View(far.picture, numbered(far.mask, 1), "worn")
        make = rng.choices(list(shares), list(shares.values()))[0]
        view = make(rng)
        if rng.random() < 0.12:
            view = add_chrome(view, 0.35, rng)
        is_close = make in (self.collages.collage, self.collages.grid) and rng.random() < 0.2
        view = render(view, CLOSE_PATCHES if is_close else GLANCE_PATCHES, rng)
        return indoors(view, rng) if rng.random() < 0.5 else view
