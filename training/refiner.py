"""Redraws the head's outlines from the pixels, as server/vision/detection/refinerGraph.ts does."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from classes import CLASSES
from head import FINE_WIDTH

EDGE_WIDTH = 16
WIDTH = 32


def doubled(planes: Tensor) -> Tensor:
    return functional.interpolate(planes, scale_factor=2, mode="bilinear")


class Refiner(nn.Module):
    """A patch is wider than a strap, a cuff or a collar, so DINOv2 alone cannot place them."""

    def __init__(self) -> None:
        super().__init__()
        self.edges = nn.Conv2d(3, EDGE_WIDTH, 4, stride=2, padding=1)
        self.join = nn.Conv2d(EDGE_WIDTH + FINE_WIDTH, WIDTH, 3, padding=1)
        self.correct = nn.Conv2d(WIDTH, len(CLASSES), 3, padding=1)
        for weight in self.correct.parameters():
            nn.init.zeros_(weight)

    def forward(self, logits: Tensor, halves: Tensor, pixels: Tensor) -> Tensor:
        """From the logits and features of half patches, to the logits of cells."""
        size = [4 * side for side in halves.shape[2:]]
        edges = functional.gelu(self.edges(functional.interpolate(pixels, size, mode="bilinear")))
        joined = functional.gelu(self.join(torch.cat([edges, doubled(halves)], 1)))
        refined: Tensor = doubled(logits) + self.correct(joined)
        return refined
