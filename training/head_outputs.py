"""Stores what the fitted heads give for one picture, for server/vision/graphs/graphs.test.ts."""

import json

import numpy as np
import torch
from PIL import Image
from safetensors.torch import load_file
from torch import Tensor

from adapt import Detector
from backbone import pixels_of, published_name
from head import Head
from layout import layout_head
from refiner import doubled
from train import FITTED
from views import PATCH

WIDTH, HEIGHT = 224, 350
EVERY = 601
"""Of a plane's values. It is prime, so that every class and mark is among those kept."""


def pattern() -> Image.Image:
    """The test draws the same."""
    y, x, channel = np.indices((HEIGHT, WIDTH, 3))
    values = x * (channel + 1) + y * (3 - channel) + ((x >> 5) + (y >> 5)) % 2 * 90
    return Image.fromarray(values.astype(np.uint8))


def load_fitted() -> tuple[Detector, Head]:
    head, adapters, marks = (
        load_file(FITTED / f"{stem}.safetensors") for stem in ("head", "adapters", "layout")
    )
    detector = Detector(Head())
    for part in (detector.head, detector.refiner):
        part.load_state_dict({name: head[name] for name in part.state_dict()})
    for name, weight in detector.adapters.items():
        weight.data.copy_(adapters[published_name(name)])
    layout = layout_head(detector.head)
    layout.load_state_dict(marks)
    return detector.eval(), layout.eval()


def sample(values: Tensor, every: int = 1) -> dict[str, object]:
    return {"every": every, "values": [round(v, 3) for v in values.flatten()[::every].tolist()]}


def main() -> None:
    detector, layout = load_fitted()
    pixels = pixels_of(pattern())
    with torch.no_grad():
        reading = detector(pixels)
        tokens, halves = layout.read(detector.backbone(pixels), HEIGHT // PATCH)
        outputs = {
            "cells": sample(reading.logits.log_softmax(1).permute(0, 2, 3, 1), EVERY),
            "scene": sample(reading.scene.log_softmax(1)),
            "layout": sample(doubled(layout.classify(halves)).permute(0, 2, 3, 1), EVERY),
            "arrangement": sample(layout.scene(tokens[:, 0])),
        }
    (FITTED.parent / "testing" / "headOutputs.json").write_text(json.dumps(outputs) + "\n")


if __name__ == "__main__":
    main()
