"""Masks for photos of unworn items, which nobody has labelled.

Over many photos the middle is mostly garment and the rim mostly floor, which is enough to teach a
linear probe the difference. Each photo's own look then settles its doubtful patches.
"""

import torch
from torch import Tensor
from torch.nn import functional

from classes import INDEX
from samples import Sample
from views import CELLS_PER_PATCH

LEVELS = 16


def last_layer(sample: Sample) -> Tensor:
    return functional.pad(sample.tokens[1:, -384:].float(), (0, 1), value=1)


def place_prior(sample: Sample) -> Tensor:
    """1 in the middle, -1 at the rim, and 0 between."""
    down = torch.linspace(-1, 1, sample.rows).abs()[:, None]
    across = torch.linspace(-1, 1, sample.cols).abs()[None]
    middle = torch.maximum(down, across) < 0.45
    rim = down**4 + across**4 > 1.05
    return (middle.float() - rim.float()).flatten()


def fit_probe(samples: list[Sample], targets: list[Tensor]) -> Tensor:
    gram, moment = torch.eye(385) * len(samples), torch.zeros(385)
    for sample, target in zip(samples, targets, strict=True):
        known = last_layer(sample)[target != 0]
        gram += known.T @ known
        moment += known.T @ target[target != 0]
    probe: Tensor = torch.linalg.solve(gram, moment)
    return probe


def settle(sample: Sample, scores: Tensor) -> Tensor:
    unit = functional.normalize(sample.tokens[1:].float() - sample.tokens[1:].float().mean(0))
    neighbours = (unit @ unit.T * 8).softmax(1)
    return neighbours @ scores.clamp(-0.7, 0.7)


def colour_density(bins: Tensor, among: Tensor) -> Tensor:
    """How common each cell's colour, or one like it, is among the chosen cells."""
    counts = (
        torch.bincount(bins[among], minlength=LEVELS**3).float().view(1, LEVELS, LEVELS, LEVELS)
    )
    smooth = counts + functional.avg_pool3d(counts, 3, 1, 1) * 9
    return (smooth.flatten() / (among.sum() + 1) + 1e-4)[bins]


def trim(mask: Tensor, colours: Tensor) -> Tensor:
    """DINOv2 sees a halo around a thing. Cells of the floor's colour are given back to it."""
    bins = (colours.long() * LEVELS // 256 * torch.tensor([LEVELS**2, LEVELS, 1])).sum(2)
    core = functional.max_pool2d((~mask).float()[None], 9, 1, 4)[0] == 0
    floor_odds = colour_density(bins, ~mask) / colour_density(bins, core)
    kept = mask & (floor_odds < torch.where(core, 2.5, 1))
    return functional.avg_pool2d(kept.float()[None], 3, 1, 1, count_include_pad=False)[0] > 0.5


def add_unworn_masks(samples: list[Sample]) -> None:
    scores = [place_prior(sample) for sample in samples]
    for _ in range(2):
        probe = fit_probe(samples, [score.sign() * (score.abs() > 0.2) for score in scores])
        scores = [settle(sample, last_layer(sample) @ probe) for sample in samples]
    for sample, score in zip(samples, scores, strict=True):
        grid = score.view(1, 1, sample.rows, sample.cols)
        fine = functional.interpolate(grid, scale_factor=CELLS_PER_PATCH, mode="bilinear")[0, 0]
        assert sample.colours is not None
        sample.mask = trim(fine > 0, sample.colours).to(torch.uint8) * INDEX[sample.product]
