"""How wrong the head is on a batch."""

import torch
from torch import Tensor
from torch.nn import functional

from classes import CLASSES, INDEX, SCENES
from head import Head
from samples import Sample

# What a studio photo of each product does not show.
RULED_OUT = {
    "top": ["dress", "outerwear"],
    "outerwear": ["dress"],
    "trousers": ["dress", "skirt", "underwear"],
    "skirt": ["dress", "trousers"],
    "dress": ["top", "skirt", "trousers", "outerwear"],
}
PRODUCT_BOOST = 2
FEATURE_DROPOUT = 0.15


def guess_mask(cells: Tensor, product: str) -> Tensor:
    """The head's own reading of a studio photo, corrected by what the shop says it shows."""
    corrected = cells.detach().clone()
    corrected[[INDEX[name] for name in RULED_OUT[product]]] = -torch.inf
    corrected[INDEX[product]] += PRODUCT_BOOST
    return corrected.argmax(0)


def class_shares(sample: Sample, cells: Tensor) -> Tensor:
    """The share of each half patch that each class covers."""
    mask = guess_mask(cells, sample.product) if sample.mask is None else sample.mask.long()
    planes = torch.zeros(len(CLASSES), *mask.shape).scatter_(0, mask[None], 1)
    return functional.avg_pool2d(planes, len(mask) // cells.shape[1])


def batch_loss(head: Head, batch: list[Sample]) -> Tensor:
    """Summed over the batch."""
    features = torch.stack([sample.tokens for sample in batch]).float()
    features *= functional.dropout(torch.ones_like(features[:, :1]), FEATURE_DROPOUT)
    cells, presence, scene = head(features, batch[0].rows)
    shares = torch.stack([class_shares(s, c) for s, c in zip(batch, cells, strict=True)])
    areas = shares.sum((2, 3))
    present = (areas > 0.5).float()

    logs = cells.log_softmax(1)
    by_cell = -(shares * logs).sum(1).mean((1, 2))
    # Dice weighs a pair of shoes as much as a coat, as the shopper does.
    found = logs.exp()
    dice = 1 - (2 * (found * shares).sum((2, 3)) + 1) / (found.sum((2, 3)) + areas + 1)
    by_item = (dice * present).sum(1) / 7
    by_presence = functional.binary_cross_entropy_with_logits(presence, present, reduction="none")
    scenes = torch.tensor([SCENES.index(sample.scene) for sample in batch])
    by_scene = functional.cross_entropy(scene, scenes, reduction="none", label_smoothing=0.02)
    return (by_cell + by_item + 0.5 * by_presence.mean(1) + 0.1 * by_scene).sum()
