"""What today's photos hold besides an outfit: a phone, an app's bars, captions and indoor light."""

import io
import string
from random import Random

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from classes import INDEX
from views import View, extent

Colour = tuple[int, int, int]
WHITE, BLACK = (255, 255, 255), (0, 0, 0)
GAMMA = 2.2


def any_colour(rng: Random, least: int = 0, most: int = 255) -> Colour:
    return rng.randint(least, most), rng.randint(least, most), rng.randint(least, most)


def write(picture: Image.Image, at: tuple[float, float], ink: Colour, rng: Random) -> None:
    words = "".join(rng.choices(string.ascii_letters + "$19 " * 3, k=rng.randint(5, 22)))
    font = ImageFont.load_default(max(8, picture.width * rng.uniform(0.03, 0.06)))
    ImageDraw.Draw(picture).text(at, words, ink, font, stroke_width=rng.randrange(2))


def draw_phone(length: int, skin: Colour, rng: Random) -> Image.Image:
    """Its back, with the fingers that hold it."""
    phone = Image.new("RGBA", (length, length))
    draw, unit = ImageDraw.Draw(phone), length / 20
    case = rng.choice([any_colour(rng, 5, 40)] * 2 + [any_colour(rng, 190, 240), any_colour(rng)])
    draw.rounded_rectangle((5 * unit, 0, 15 * unit, length), 1.6 * unit, case, (70, 70, 70))
    draw.rounded_rectangle((5.7 * unit, 0.7 * unit, 10 * unit, 5 * unit), unit, any_colour(rng))
    for x, y in [(7, 2), (7, 3.9), (8.9, 2.9)][: rng.randint(1, 3)]:
        draw.circle((x * unit, y * unit), 0.8 * unit, (8, 8, 14), (130, 130, 130))
    for finger in range(rng.choice([0, 3, 4])):
        top, reach = (8.5 + 2.6 * finger) * unit, rng.uniform(8, 13) * unit
        draw.rounded_rectangle((3 * unit, top, reach, top + 2.2 * unit), unit, skin)
    angle = rng.gauss(0, 12) + rng.choice([0, 0, 0, 90])
    return phone.rotate(angle, Image.Resampling.BICUBIC, expand=True)


def hold_phone(picture: Image.Image, mask: Image.Image, rng: Random) -> None:
    """Before the face, beside it or at the chest of a standing person, as in a mirror."""
    _, top, _, bottom = extent(mask)
    height, classes = bottom - top, np.array(mask)
    middle = np.nonzero(classes[int(top) : int(top + 0.12 * height)])[1].mean()
    bare = np.array(picture)[classes == INDEX["skin"]]
    red, green, blue = np.median(bare, 0).astype(int).tolist() if len(bare) else (200, 150, 130)
    phone = draw_phone(round(height * rng.uniform(0.085, 0.14)), (red, green, blue), rng)
    down = rng.choice([rng.uniform(0.06, 0.12)] * 2 + [rng.uniform(0.12, 0.3)])
    at = (
        round(middle + height * rng.gauss(0, 0.025) - phone.width / 2),
        round(top + height * down - phone.height / 2),
    )
    picture.paste(phone, at, phone)
    mask.paste(0, at, phone.getchannel("A").point([0] * 128 + [255] * 128))


def add_chrome(view: View, reach: float, rng: Random) -> View:
    """A screenshot: bars of up to `reach` times the picture's height, with icons and words."""
    width, height = view.picture.size
    above, below = (round(height * rng.uniform(0.1, 1) * reach) for _ in range(2))
    ground, ink = rng.choice([(WHITE, BLACK), (BLACK, WHITE)])
    screen = Image.new("RGB", (width, above + height + below), ground)
    draw, icon = ImageDraw.Draw(screen), width * 0.03
    for y in range(round(icon), screen.height, round(4 * icon) + 1):
        draw.circle((2 * icon, y), icon, rng.choice([None, any_colour(rng)]), ink, 2)
        write(screen, (4 * icon, y - icon), ink, rng)
    screen.paste(view.picture, (0, above))
    if rng.random() < 0.4:
        write(screen, (width * rng.uniform(0, 0.4), above + height * rng.random()), WHITE, rng)
        for row in range(4):
            draw.circle((width - 2 * icon, above + height / 2 + 4 * icon * row), icon, WHITE)
    mask = view.mask.crop((0, -above, width, height + below)) if view.mask else None
    return View(screen, mask, view.scene, view.product)


def dim(picture: Image.Image, rng: Random) -> Image.Image:
    """Less light, tinted and uneven, with a small sensor's noise."""
    noise = np.random.default_rng(rng.getrandbits(32))
    warmth = rng.uniform(-0.15, 0.35)
    gain = rng.uniform(0.15, 0.9) * np.array([1 + warmth, 1, 1 - warmth])
    slope = 1 + rng.uniform(-0.5, 0.5) * np.linspace(-1, 1, picture.width)[:, None]
    pixels = np.array(picture) * (gain * slope) ** (1 / GAMMA)
    pixels += noise.normal(0, rng.uniform(0, 5), pixels.shape)
    file = io.BytesIO()
    Image.fromarray(pixels.clip(0, 255).astype(np.uint8)).save(file, "JPEG", quality=80)
    return Image.open(file)
