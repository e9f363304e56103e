"""Puts figures on a ground. Here a mask holds each figure's number, not a class."""

import math
from random import Random

from PIL import Image

from everyday import Everyday, Figure
from props import WHITE, any_colour
from views import Corners, View

FIRST_PIECE = 16
"""People are numbered from 1, and pieces from here."""

SIDE = 560


def numbered(mask: Image.Image, number: int) -> Image.Image:
    return mask.point([0] + [number] * 255)


def place(view: View, figure: Figure, at: tuple[float, float], number: int) -> None:
    assert view.mask
    corner = (round(at[0]), round(at[1]))
    view.picture.paste(figure[0], corner, figure[1])
    view.mask.paste(number, corner, figure[1].point([0] * 60 + [255] * 196))


def scaled(figure: Figure, scale: float) -> Figure:
    size = (max(2, round(figure[0].width * scale)), max(2, round(figure[0].height * scale)))
    return figure[0].resize(size), figure[1].resize(size)


def places(count: int, size: tuple[int, int], rng: Random) -> list[Corners]:
    """Rows or columns, which may hold different numbers of places."""
    is_turned = rng.random() < 0.4
    width, height = size[::-1] if is_turned else size
    lines = min(count, max(1, round(math.sqrt(count * height / width) + rng.uniform(-0.4, 0.4))))
    lengths = [len(range(line, count, lines)) for line in range(lines)]
    is_even = rng.random() < 0.5
    found = []
    for line, length in enumerate(rng.sample(lengths, lines)):
        step = width / (max(lengths) if is_even else length)
        top, bottom = height * line / lines, height * (line + 1) / lines
        found += [(step * at, top, step * (at + 1), bottom) for at in range(length)]
    return [(b, a, d, c) for a, b, c, d in found] if is_turned else found


def stage(everyday: Everyday, rng: Random, textured: float) -> View:
    aspect = rng.choice([0.56, 0.75, 0.75, 1, 1, 1, 1.33, 1.5, 2])
    size = (round(SIDE * aspect**0.5), round(SIDE / aspect**0.5))
    colour = rng.choice([WHITE, WHITE, any_colour(rng, 200), any_colour(rng, 150), any_colour(rng)])
    ground = Image.new("RGB", size, colour)
    if rng.random() < textured:
        ground = everyday.surface(size, rng)
    return View(ground, Image.new("L", size), "unworn")
