"""How wrong the head is on a batch."""

import torch
from torch import Tensor
from torch.nn import functional

from classes import CLASSES, SCENES
from head import Head
from samples import Sample

FEATURE_DROPOUT = 0.15


def class_shares(sample: Sample) -> Tensor:
    """The share of each half patch that each class covers."""
    assert sample.mask is not None
    planes = torch.zeros(len(CLASSES), *sample.mask.shape).scatter_(0, sample.mask[None].long(), 1)
    return functional.avg_pool2d(planes, 2)


def batch_loss(head: Head, batch: list[Sample]) -> Tensor:
    """Summed over the batch."""
    features = torch.stack([sample.tokens for sample in batch]).float()
    features *= functional.dropout(torch.ones_like(features[:, :1]), FEATURE_DROPOUT)
    cells, presence, scene = head(features, batch[0].rows)
    shares = torch.stack([class_shares(sample) for sample in batch])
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
    return torch.sum(by_cell + by_item + 0.5 * by_presence.mean(1) + 0.1 * by_scene)
