"""Masks of the shops' photos at their own size, read by the detector, to cut their pieces out."""

from pathlib import Path

import numpy as np
import torch
from PIL import Image
from torch import Tensor
from torch.nn import functional

from adapt import Detector
from backbone import pixels_of
from classes import INDEX
from shops import Product
from studio import correct
from views import PRODUCT_PATCHES, fit

NEARLY_WHITE = 245


def read_mask(detector: Detector, product: Product) -> Tensor:
    picture = product.open()
    logits = detector(pixels_of(fit(picture, PRODUCT_PATCHES))).logits
    logits = functional.interpolate(logits, (picture.height, picture.width), mode="bilinear")[0]
    is_white = torch.from_numpy(np.array(picture)).amin(2) >= NEARLY_WHITE
    if product.scene == "worn":
        mask = correct(logits, product.shows)
        near_outline = functional.avg_pool2d((mask == 0).float()[None], 15, 1, 7)[0] > 0
        return mask.masked_fill(is_white & near_outline, 0)
    is_packshot = is_white[[0, -1]].float().mean() > 0.9
    shown = ~is_white if is_packshot else logits.softmax(0)[0] < 0.4
    return shown.to(torch.uint8) * INDEX[product.shows]


@torch.inference_mode()
def write_masks(detector: Detector, products: list[Product], folder: Path) -> None:
    folder.mkdir(parents=True, exist_ok=True)
    detector.eval()
    for product in products:
        path = folder / f"{product.name}.png"
        if not path.exists():
            Image.fromarray(read_mask(detector, product).numpy()).save(path)
    detector.train()
