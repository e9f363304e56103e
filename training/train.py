"""Trains the detector's head and writes it where the server reads it."""

import argparse
from pathlib import Path
from random import Random

import torch
from safetensors.torch import save_file

from features import cache_features
from head import WIDTH, Head
from loss import batch_loss
from muon import Muon
from samples import Sample, batches, load_sample
from studio import add_studio_masks
from unworn import add_unworn_masks

HEAD_FILE = Path(__file__).parent.parent / "server/vision/fitted/head.safetensors"
STEPS = 3200
WARM_UP = 30
STUDIO_FROM = 0.35
RATE = 4e-3
DECAY = 0.2
BATCH = 4
BATCHES_PER_STEP = 3


def train(samples: list[Sample], steps: int) -> Head:
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    head = Head()
    matrices: list[torch.Tensor] = [w for w in head.parameters() if w.ndim == 2 and len(w) >= WIDTH]
    muon = Muon(matrices, DECAY)
    others = [weight for weight in head.parameters() if weight not in set(matrices)]
    adam = torch.optim.AdamW(others, betas=(0.9, 0.98), fused=True)
    source = batches([sample for sample in samples if sample.mask is not None], BATCH, Random(0))
    for step in range(steps):
        if step == int(steps * STUDIO_FROM):
            add_studio_masks([sample for sample in samples if sample.mask is None], head)
            source = batches(samples, BATCH, Random(1))
        losses = [batch_loss(head, next(source)) for _ in range(BATCHES_PER_STEP)]
        loss = torch.stack(losses).sum() / (BATCH * BATCHES_PER_STEP)
        head.zero_grad()
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(head.parameters(), 1)
        rate = RATE * min((step + 1) / WARM_UP, 1 - step / steps)
        adam.param_groups[0]["lr"] = rate
        adam.step()
        muon.step(rate)
        if step % 100 == 0:
            print(f"step {step} of {steps}: loss {loss.item():.3f}", flush=True)
    return head


def save(head: Head, path: Path) -> None:
    save_file({name: weight.half() for name, weight in head.state_dict().items()}, path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the folder that holds street/ and shops/")
    parser.add_argument("cache", type=Path, help="where to keep the backbone's features (5 GB)")
    arguments = parser.parse_args()
    cache_features(arguments.data, arguments.cache)
    samples = [load_sample(path) for path in sorted(arguments.cache.iterdir())]
    add_unworn_masks([sample for sample in samples if sample.scene == "unworn"])
    save(train(samples, STEPS), HEAD_FILE)


if __name__ == "__main__":
    main()
