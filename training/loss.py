"""How wrong the detector is on a batch."""

import torch
from torch import Tensor
from torch.nn import functional

from classes import CLASSES, SCENES
from head import Reading

FEATURE_DROPOUT = 0.15
USUAL_CLASSES = 7


def drop_features(features: Tensor) -> Tensor:
    return features * functional.dropout(torch.ones_like(features[:, :1]), FEATURE_DROPOUT)


def planes_of(mask: Tensor) -> Tensor:
    return torch.zeros(len(CLASSES), *mask.shape).scatter_(0, mask[None].long(), 1)


def dice(found: Tensor, wanted: Tensor) -> Tensor:
    """For each class. It weighs a pair of shoes as much as a coat, as the shopper does."""
    found, wanted = found.flatten(2), wanted.flatten(2)
    return 1 - (2 * (found * wanted).sum(2) + 1) / (found.sum(2) + wanted.sum(2) + 1)


def reading_loss(reading: Reading, shares: Tensor, scenes: list[str]) -> Tensor:
    """Summed over the batch. `shares` is how much of each place of the logits each class covers."""
    present = (shares.sum((2, 3)) > 0.5).float()
    logs = reading.logits.log_softmax(1)
    by_cell = -(shares * logs).sum(1).mean((1, 2))
    by_item = (dice(logs.exp(), shares) * present).sum(1) / USUAL_CLASSES
    by_presence = functional.binary_cross_entropy_with_logits(
        reading.presence, present, reduction="none"
    )
    answers = torch.tensor([SCENES.index(scene) for scene in scenes])
    by_scene = functional.cross_entropy(
        reading.scene, answers, reduction="none", label_smoothing=0.02
    )
    return torch.sum(by_cell + by_item + 0.5 * by_presence.mean(1) + 0.1 * by_scene)


def extent_loss(logits: Tensor, shares: Tensor) -> Tensor:
    """Compares the rows and columns that each class reaches. A thin strap can be half a box."""
    found = logits.softmax(1)
    misses = torch.stack([dice(found.amax(axis), shares.amax(axis)) for axis in (2, 3)]).mean(0)
    return torch.sum(misses * (shares.sum((2, 3)) > 0.5)) / USUAL_CLASSES
