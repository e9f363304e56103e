"""Runs the frozen backbone over every view once, and keeps the result on disk."""

from collections.abc import Callable, Iterator
from functools import partial
from pathlib import Path
from random import Random

import numpy as np
import torch
from safetensors.torch import save_file
from torch.nn import functional
from transformers import Dinov2Model

from shops import list_products
from street import Street
from views import PATCH, View, cell_size

MODEL = "facebook/dinov2-small"
REVISION = "ed25f3a31f01632728cabb09d1542f84ab7b0056"
LAYERS = (6, 9, 12)
MEAN = torch.tensor([0.485, 0.456, 0.406])
DEVIATION = torch.tensor([0.229, 0.224, 0.225])

STREET_ROUNDS = ["close", "glance", "part", "close", "close", "close"]


def plan_views(data: Path) -> Iterator[tuple[str, Callable[[Random], View]]]:
    street = Street(data / "street")
    for turn, framing in enumerate(STREET_ROUNDS):
        for name in street.names:
            yield f"{framing}_{name}_{turn}", partial(street.framings()[framing], name)
        if turn == 2:
            for name in street.names[::3]:
                yield f"empty_{name}_0", partial(street.empty, name)
            for product in list_products(data / "shops"):
                yield f"shop_{product.name}_0", product.view


@torch.inference_mode()
def encode(backbone: Dinov2Model, view: View) -> torch.Tensor:
    """The class token and the patches, each with its normalised layers side by side."""
    pixels = (torch.from_numpy(np.array(view.picture)) / 255 - MEAN) / DEVIATION
    tokens = backbone.embeddings(pixels.permute(2, 0, 1)[None])
    kept = []
    for depth, layer in enumerate(backbone.encoder.layer, 1):
        tokens = layer(tokens)
        if depth in LAYERS:
            kept.append(functional.layer_norm(tokens[0], tokens.shape[-1:], eps=1e-6))
    return torch.cat(kept, dim=1).half()


def cache_features(data: Path, cache: Path) -> None:
    cache.mkdir(parents=True, exist_ok=True)
    backbone = Dinov2Model.from_pretrained(MODEL, revision=REVISION)
    for name, make in plan_views(data):
        path = cache / f"{name}.safetensors"
        if path.exists():
            continue
        view = make(Random(name))
        grid = torch.tensor([view.picture.height // PATCH, view.picture.width // PATCH])
        tensors = {"tokens": encode(backbone, view), "grid": grid}
        if view.mask:
            tensors["mask"] = torch.from_numpy(np.array(view.mask))
        else:
            tensors["colours"] = torch.from_numpy(
                np.array(view.picture.resize(cell_size(view.picture)))
            )
        save_file(tensors, path, {"scene": view.scene, "product": view.product or ""})
