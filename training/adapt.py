"""The second stage: the head, the refiner and the adapters learn together, on fresh views."""

from collections.abc import Iterator
from pathlib import Path
from random import Random

import numpy as np
import torch
from torch import Tensor, nn

from backbone import Backbone, pixels_of
from descent import Descent
from head import Head, Reading
from loss import drop_features, extent_loss, planes_of, reading_loss
from refiner import Refiner
from shops import list_products
from street import Street
from views import PATCH, View

STEPS = 1300
RATE = 1.2e-3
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
        reading: Reading = self.head(drop_features(features), rows)
        return reading._replace(logits=self.refiner(reading.logits, reading.halves, pixels))


def lessons(data: Path, shop_masks: dict[str, Tensor]) -> Iterator[list[tuple[View, Tensor]]]:
    """Each step's views and masks. A shop's view is the one that the first stage masked."""
    street, rng = Street(data / "street"), Random(2)
    products = list(list_products(data / "shops"))
    names: list[str] = []
    while True:
        empty = ["empty"] if rng.randrange(EMPTY_EVERY) == 0 else []
        views = []
        for framing in FRAMINGS_OF_A_STEP + empty:
            names = names or rng.sample(street.names, len(street.names))
            view = street.framings()[framing](names.pop(), rng)
            views.append((view, torch.from_numpy(np.array(view.mask))))
        product = rng.choice(products)
        yield [*views, (product.view(Random(product.view_name)), shop_masks[product.view_name])]


def view_loss(detector: Detector, view: View, mask: Tensor) -> Tensor:
    reading, shares = detector(pixels_of(view.picture)), planes_of(mask)[None]
    return reading_loss(reading, shares, [view.scene]) + extent_loss(reading.logits, shares)


def adapt(detector: Detector, data: Path, shop_masks: dict[str, Tensor]) -> None:
    added: list[Tensor] = [*detector.adapters.values(), *detector.refiner.parameters()]
    descent = Descent(detector.head, added, RATE, STEPS)
    for step, views in zip(range(STEPS), lessons(data, shop_masks), strict=False):
        descent.take(step, torch.stack([view_loss(detector, *view) for view in views]).mean())
