"""Trains the detector and writes it where the server reads it.

1. The garment head learns from the frozen backbone's features of street and shop photos.
2. It, the refiner and the adapters learn from the same views, drawn afresh.
3. They learn from views as people post them: half-length, tilted, dim, beside friends.
4. The layout head learns from groups, collages and flat lays that are made of cut-outs.
"""

import argparse
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory

import torch
from safetensors.torch import save_file
from torch import Tensor
from torch.nn import functional

from adapt import Detector, adapt, lessons
from arrangements import Arrangements
from backbone import published_name
from cutouts import write_masks
from descent import Descent
from everyday import Everyday
from features import cache_features
from head import Head
from layout import cache_arrangements, layout_head, train_layout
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

EVERYDAY_STEPS = 400
EVERYDAY_SHARE = 0.4
ARRANGED = 4200
LAYOUT_STEPS = 2500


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


def save(detector: Detector, layout: Head, folder: Path) -> None:
    files = {
        "head": detector.head.state_dict() | detector.refiner.state_dict(),
        "adapters": {published_name(name): w.detach() for name, w in detector.adapters.items()},
        "layout": layout.state_dict(),
    }
    for stem, weights in files.items():
        save_file({name: w.half() for name, w in weights.items()}, folder / f"{stem}.safetensors")


def load_samples(folder: Path) -> list[Sample]:
    return [load_sample(path) for path in sorted(folder.iterdir())]


def train_garments(data: Path, cache: Path) -> Detector:
    """The first two stages."""
    cache_features(data, cache)
    samples = load_samples(cache)
    add_unworn_masks([sample for sample in samples if sample.scene == "unworn"])
    torch.manual_seed(0)
    detector = Detector(train_head(samples))
    masks = {sample.name: sample.mask for sample in samples if sample.mask is not None}
    adapt(detector, lessons(data, masks), rate=1.2e-3, steps=1300)
    return detector


def learn_everyday(detector: Detector, everyday: Everyday) -> None:
    """Keeps a share of what the third stage changes. All of it costs accuracy on whole figures."""
    before = {weight: weight.detach().clone() for weight in detector.parameters()}
    adapt(detector, everyday.lessons(), rate=6e-4, steps=EVERYDAY_STEPS)
    for weight, earlier in before.items():
        weight.data.lerp_(earlier, 1 - EVERYDAY_SHARE)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the folder that holds street/ and shops/")
    parser.add_argument("cache", type=Path, help="where to keep features and masks (7 GB)")
    arguments = parser.parse_args()
    detector = train_garments(arguments.data, arguments.cache / "frozen")

    # These come from the detector that is being trained, so an earlier run's are of no use.
    with TemporaryDirectory(dir=arguments.cache) as scratch:
        everyday = Everyday(arguments.data, Path(scratch, "masks"))
        write_masks(detector, everyday.products, everyday.masks)
        learn_everyday(detector, everyday)

        features = Path(scratch, "arrangements")
        cache_arrangements(detector.backbone, Arrangements(everyday), range(ARRANGED), features)
        layout = layout_head(detector.head)
        train_layout(layout, load_samples(features), LAYOUT_STEPS)
    save(detector, layout, FITTED)


if __name__ == "__main__":
    main()
