"""Trains the detector and writes it where the server reads it."""

import argparse
from pathlib import Path
from random import Random

import torch
from safetensors.torch import save_file
from torch import Tensor
from torch.nn import functional

from adapt import Detector, adapt
from backbone import published_name
from descent import Descent
from features import cache_features
from head import Head
from loss import drop_features, planes_of, reading_loss
from samples import Sample, batches, load_sample
from studio import add_studio_masks
from unworn import add_unworn_masks

FITTED = Path(__file__).parent.parent / "server/vision/fitted"
STEPS = 3200
STUDIO_FROM = 0.35
RATE = 4e-3
BATCH = 4
BATCHES_PER_STEP = 3


def batch_loss(head: Head, batch: list[Sample]) -> Tensor:
    features = torch.stack([sample.tokens for sample in batch]).float()
    planes = torch.stack([planes_of(sample.mask) for sample in batch if sample.mask is not None])
    reading = head(drop_features(features), batch[0].rows)
    return reading_loss(reading, functional.avg_pool2d(planes, 2), [s.scene for s in batch])


def train_head(samples: list[Sample]) -> Head:
    """The first stage, on the frozen backbone's features. It leaves every sample with a mask."""
    head = Head()
    descent = Descent(head, [], RATE, STEPS)
    source = batches([sample for sample in samples if sample.mask is not None], BATCH, Random(0))
    for step in range(STEPS):
        if step == int(STEPS * STUDIO_FROM):
            add_studio_masks([sample for sample in samples if sample.mask is None], head)
            source = batches(samples, BATCH, Random(1))
        losses = [batch_loss(head, next(source)) for _ in range(BATCHES_PER_STEP)]
        descent.take(step, torch.stack(losses).sum() / (BATCH * BATCHES_PER_STEP))
    return head


def save(detector: Detector, folder: Path) -> None:
    files = {
        "head": detector.head.state_dict() | detector.refiner.state_dict(),
        "adapters": {published_name(name): w.detach() for name, w in detector.adapters.items()},
    }
    for stem, weights in files.items():
        save_file({name: w.half() for name, w in weights.items()}, folder / f"{stem}.safetensors")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the folder that holds street/ and shops/")
    parser.add_argument("cache", type=Path, help="where to keep the backbone's features (5 GB)")
    arguments = parser.parse_args()
    cache_features(arguments.data, arguments.cache)
    samples = [load_sample(path) for path in sorted(arguments.cache.iterdir())]
    add_unworn_masks([sample for sample in samples if sample.scene == "unworn"])
    torch.manual_seed(0)
    detector = Detector(train_head(samples))
    masks = {sample.name: sample.mask for sample in samples if sample.mask is not None}
    adapt(detector, arguments.data, masks)
    save(detector, FITTED)


if __name__ == "__main__":
    main()
