"""The last stage: a second head learns to tell the people and the pieces of a picture apart.

Each cell gets a mark, a few numbers that lie close together within one figure and far from the
others'. server/vision/detection/findFigures.ts groups the cells by them.
"""

import math
from collections.abc import Iterable
from pathlib import Path
from random import Random

import torch
from torch import Tensor, nn
from torch.nn import functional

from arrangements import Arrangements
from backbone import Backbone
from descent import Descent
from features import save_sample
from head import FINE_WIDTH, Head
from loss import dice, drop_features
from refiner import doubled
from samples import Sample, batches
from staging import FIRST_PIECE

ROLES = ["background", "person", "piece"]
ARRANGEMENTS = ["one thing or none", "people", "pieces"]
MARK = 8
PLACE_SCALE = 6
"""A cell's place, in sides of a square as large as the picture, starts its mark at this scale."""

RATE = 2.5e-3
BATCH = 4
BATCHES_PER_STEP = 2


def layout_head(start: Head) -> Head:
    """Its planes are the roles, whether a cell's mark is typical of its figure, and the mark."""
    head = Head()
    head.load_state_dict(start.state_dict())
    del head.presence
    head.classify = nn.Conv2d(FINE_WIDTH, len(ROLES) + 1 + MARK, 3, padding=1)
    return head


def marks_of(planes: Tensor) -> Tensor:
    height, width = planes.shape[1:]
    places = torch.stack(torch.meshgrid(torch.arange(height), torch.arange(width), indexing="ij"))
    start = functional.pad(
        places * PLACE_SCALE / math.sqrt(height * width), (0, 0, 0, 0, 0, MARK - 2)
    )
    return (planes[-MARK:] + start).flatten(1).T


def figures_loss(planes: Tensor, mask: Tensor) -> Tensor:
    numbers = mask.flatten().long()
    roles = (numbers > 0).long() + (numbers >= FIRST_PIECE)
    logits = planes[: len(ROLES)].flatten(1).T
    loss = functional.cross_entropy(logits, roles)
    figures = (numbers[None] == numbers[numbers > 0].unique()[:, None]).float()
    if len(figures) == 0:
        return loss
    marks = marks_of(planes)
    centres = figures @ marks / figures.sum(1, keepdim=True)
    gaps = (centres**2).sum(1)[:, None] - 2 * centres @ marks.T + (marks**2).sum(1)
    # As in the server, a cell belongs to the nearest centre, or to none if all are far.
    shares = functional.pad(-gaps, (0, 0, 0, 1), value=-2).log_softmax(0)[:-1]
    by_mark = (-(shares * figures).sum(1) / figures.sum(1)).mean()
    by_figure = dice((shares.exp() * (1 - logits.softmax(1)[:, 0]))[None], figures[None]).mean()
    typical = (figures * torch.exp(-gaps.detach().clamp(min=0))).sum(0)
    by_seed = functional.binary_cross_entropy_with_logits(planes[len(ROLES)].flatten(), typical)
    return loss + by_mark + by_figure + by_seed


def arrangement_of(sample: Sample) -> str:
    if sample.scene == "worn":
        return "people"
    assert sample.mask is not None
    return "pieces" if sample.mask.max() > FIRST_PIECE else "one thing or none"


def batch_loss(head: Head, batch: list[Sample]) -> Tensor:
    features = torch.stack([sample.tokens for sample in batch]).float()
    tokens, halves = head.read(drop_features(features), batch[0].rows)
    answers = torch.tensor([ARRANGEMENTS.index(arrangement_of(sample)) for sample in batch])
    by_scene = functional.cross_entropy(
        head.scene(tokens[:, 0]), answers, reduction="sum", label_smoothing=0.02
    )
    masks = [sample.mask for sample in batch if sample.mask is not None]
    by_figures = map(figures_loss, doubled(head.classify(halves)), masks)
    return 0.4 * by_scene + torch.stack(list(by_figures)).sum()


def cache_arrangements(
    backbone: Backbone, arrangements: Arrangements, seeds: Iterable[int], cache: Path
) -> None:
    cache.mkdir(parents=True, exist_ok=True)
    for seed in seeds:
        path = cache / f"{seed}.safetensors"
        if not path.exists():
            save_sample(backbone, arrangements.view(Random(seed)), path)


def train_layout(head: Head, samples: list[Sample], steps: int) -> None:
    descent = Descent(head, [], RATE, steps)
    source = batches(samples, BATCH, Random(0))
    for step in range(steps):
        losses = [batch_loss(head, next(source)) for _ in range(BATCHES_PER_STEP)]
        descent.take(step, torch.stack(losses).sum() / (BATCH * BATCHES_PER_STEP))
