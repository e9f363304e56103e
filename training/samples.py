"""Cached views, and their grouping into batches of one shape."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from random import Random

from safetensors import safe_open
from safetensors.torch import load_file
from torch import Tensor


@dataclass
class Sample:
    name: str
    tokens: Tensor
    rows: int
    cols: int
    mask: Tensor | None
    colours: Tensor | None
    """Each cell's RGB, for the views that come without a mask."""
    scene: str
    product: str


def load_sample(path: Path) -> Sample:
    tensors = load_file(path)
    with safe_open(path, "pt") as file:
        facts = file.metadata()
    rows, cols = tensors["grid"].tolist()
    mask, colours = tensors.get("mask"), tensors.get("colours")
    return Sample(
        path.stem, tensors["tokens"], rows, cols, mask, colours, facts["scene"], facts["product"]
    )


def batches(samples: list[Sample], size: int, rng: Random) -> Iterator[list[Sample]]:
    """Goes through the samples for ever, in a new order each time."""
    while True:
        waiting: dict[tuple[int, int], list[Sample]] = defaultdict(list)
        for sample in rng.sample(samples, len(samples)):
            waiting[sample.rows, sample.cols].append(sample)
        groups = [g[at : at + size] for g in waiting.values() for at in range(0, len(g), size)]
        yield from rng.sample(groups, len(groups))
