"""The head. server/vision/detection/headGraph.ts writes the same network as ONNX."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from classes import CLASSES, SCENES

FEATURES = 3 * 384
WIDTH = 128
HEADS = 4
FINE_WIDTH = 32
DILATIONS = (1, 2, 1)


def to_grid(patches: Tensor, rows: int) -> Tensor:
    return torch.unflatten(patches, 1, (rows, -1)).permute(0, 3, 1, 2)


def to_tokens(grid: Tensor) -> Tensor:
    return grid.permute(0, 2, 3, 1).flatten(1, 2)


class Block(nn.Module):
    """Mixes each patch with its neighbours, then with the whole picture."""

    def __init__(self, dilation: int) -> None:
        super().__init__()
        self.near = nn.Conv2d(WIDTH, WIDTH, 3, padding=dilation, dilation=dilation, groups=WIDTH)
        self.norm1 = nn.LayerNorm(WIDTH, eps=1e-6)
        self.query = nn.Linear(WIDTH, WIDTH)
        self.key = nn.Linear(WIDTH, WIDTH)
        self.value = nn.Linear(WIDTH, WIDTH)
        self.mix = nn.Linear(WIDTH, WIDTH)
        self.norm2 = nn.LayerNorm(WIDTH, eps=1e-6)
        self.fc1 = nn.Linear(WIDTH, 2 * WIDTH)
        self.fc2 = nn.Linear(2 * WIDTH, WIDTH)

    def forward(self, tokens: Tensor, rows: int) -> Tensor:
        near = to_tokens(self.near(to_grid(tokens[:, 1:], rows)))
        tokens = tokens + functional.pad(near, (0, 0, 1, 0))
        normed = self.norm1(tokens)
        # Attending to squares of four patches cuts a third from the cost of training.
        squares = to_tokens(functional.avg_pool2d(to_grid(normed[:, 1:], rows), 2))
        context = torch.cat([normed[:, :1], squares], 1)
        query, key, value = (
            projected.unflatten(2, (HEADS, -1)).transpose(1, 2)
            for projected in (self.query(normed), self.key(context), self.value(context))
        )
        attended = functional.scaled_dot_product_attention(query, key, value)
        tokens = tokens + self.sometimes(self.mix(attended.transpose(1, 2).flatten(2)))
        return tokens + self.sometimes(self.fc2(functional.gelu(self.fc1(self.norm2(tokens)))))

    def sometimes(self, update: Tensor) -> Tensor:
        return update * functional.dropout(torch.ones(len(update), 1, 1), 0.1, self.training)


class Reading(NamedTuple):
    logits: Tensor
    """Of each half patch's class."""
    halves: Tensor
    """The features that those logits come from."""
    presence: Tensor
    scene: Tensor


class Head(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.project = nn.Linear(FEATURES, WIDTH)
        self.blocks = nn.ModuleList(Block(dilation) for dilation in DILATIONS)
        self.norm = nn.LayerNorm(WIDTH, eps=1e-6)
        self.scene = nn.Linear(WIDTH, len(SCENES))
        self.presence = nn.Linear(WIDTH, len(CLASSES))
        self.split = nn.ConvTranspose2d(WIDTH, FINE_WIDTH, 2, stride=2)
        self.classify = nn.Conv2d(FINE_WIDTH, len(CLASSES), 3, padding=1)

    def read(self, features: Tensor, rows: int) -> tuple[Tensor, Tensor]:
        """The last tokens, and the features of half patches."""
        tokens = self.project(features)
        for block in self.blocks:
            tokens = block(tokens, rows)
        tokens = self.norm(tokens)
        return tokens, functional.gelu(self.split(to_grid(tokens[:, 1:], rows)))

    def forward(self, features: Tensor, rows: int) -> Reading:
        tokens, halves = self.read(features, rows)
        presence = self.presence(tokens[:, 0])
        # One verdict for the whole picture keeps a garment from being half dress and half skirt.
        logits = self.classify(halves) + functional.logsigmoid(presence)[:, :, None, None]
        return Reading(logits, halves, presence, self.scene(tokens[:, 0]))
