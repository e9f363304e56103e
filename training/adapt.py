"""The head, the refiner and the adapters learn together, on fresh views."""

from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path
from random import Random

import numpy as np
import torch
from PIL import Image
from torch import Tensor, nn

from backbone import Backbone, pixels_of
from descent import Descent
from head import Head, Reading
from loss import drop_features, extent_loss, planes_of, reading_loss
from refiner import Refiner
from shops import list_products
from street import Street
from views import PATCH, View

FRAMINGS_OF_A_STEP = ["close"] * 5 + ["part", "glance"]
EMPTY_EVERY = 4


class Detector(nn.Module):
    def __init__(self, head: Head) -> None:
        super().__init__()
        self.backbone = Backbone()
        self.adapters = self.backbone.add_adapters()
        self.head = head
        self.refiner = Refiner()

    def forward(self, pixels: Tensor) -> Reading:
        features = self.backbone(pixels)
        rows = pixels.shape[2] // PATCH
        reading: Reading = self.head(drop_features(features) if self.training else features, rows)
        return reading._replace(logits=self.refiner(reading.logits, reading.halves, pixels))


def lessons(data: Path, shop_masks: dict[str, Tensor]) -> Iterator[list[View]]:
    """Each step's views. A shop's view is the one that the first stage masked."""
    street, rng = Street(data / "street"), Random(2)
    products, names = list(list_products(data / "shops")), street.in_turn(rng)
    while True:
        empty = ["empty"] if rng.randrange(EMPTY_EVERY) == 0 else []
        views = [street.framings()[name](next(names), rng) for name in FRAMINGS_OF_A_STEP + empty]
        product = rng.choice(products)
        mask = Image.fromarray(shop_masks[product.view_name].numpy())
        yield [*views, replace(product.view(Random(product.view_name)), mask=mask)]


def view_loss(detector: Detector, view: View) -> Tensor:
    reading = detector(pixels_of(view.picture))
    shares = planes_of(torch.from_numpy(np.array(view.mask)))[None]
    return reading_loss(reading, shares, [view.scene]) + extent_loss(reading.logits, shares)


def adapt(detector: Detector, source: Iterator[list[View]], rate: float, steps: int) -> None:
    added: list[Tensor] = [*detector.adapters.values(), *detector.refiner.parameters()]
    descent = Descent(detector.head, added, rate, steps)
    for step, views in zip(range(steps), source, strict=False):
        descent.take(step, torch.stack([view_loss(detector, view) for view in views]).mean())
