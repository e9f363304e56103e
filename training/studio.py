"""Masks for the shops' photos of models, read by a half-trained head."""

import torch
from torch import Tensor
from torch.nn import functional

from classes import INDEX
from head import Head
from refiner import doubled
from samples import Sample

GARMENTS = [INDEX[name] for name in ("top", "trousers", "skirt", "dress", "outerwear", "underwear")]
RULED_OUT = {
    "top": ["dress", "outerwear", "underwear"],
    "outerwear": ["dress", "underwear"],
    "trousers": ["dress", "skirt", "underwear"],
    "skirt": ["dress", "trousers"],
    "dress": ["top", "skirt", "trousers", "outerwear"],
}
PRODUCT_BOOST = 1.5


def correct(logits: Tensor, product: str) -> Tensor:
    """The shop's word decides which garment a cell shows, but never whether it shows one."""
    odds = logits.softmax(0)
    told = logits.clone()
    told[[INDEX[name] for name in RULED_OUT[product]]] = -torch.inf
    told[INDEX[product]] += PRODUCT_BOOST
    odds[GARMENTS] = told[GARMENTS].softmax(0) * odds[GARMENTS].sum(0)
    return odds.argmax(0).to(torch.uint8)


def clear_backdrop(mask: Tensor, colours: Tensor) -> Tensor:
    """Only near the outline, since a white shirt can be as white as the backdrop."""
    backdrop = colours[0].median(0).values
    plain = (colours.int() - backdrop).abs().amax(2) <= 3
    near_outline = functional.max_pool2d((mask == 0).float()[None], 5, 1, 2)[0] > 0
    return mask.masked_fill(plain & near_outline, 0)


@torch.no_grad()
def add_studio_masks(samples: list[Sample], head: Head) -> None:
    head.eval()
    for sample in samples:
        logits = doubled(head(sample.tokens[None].float(), sample.rows).logits)[0]
        assert sample.colours is not None
        sample.mask = clear_backdrop(correct(logits, sample.product), sample.colours)
    head.train()
