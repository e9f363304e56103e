"""Runs the frozen backbone over every view once, and keeps the result on disk."""

from collections.abc import Callable, Iterator
from functools import partial
from pathlib import Path
from random import Random

import numpy as np
import torch
from safetensors.torch import save_file

from backbone import Backbone, pixels_of
from shops import list_products
from street import Street
from views import PATCH, View, cell_size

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
                yield product.view_name, product.view


@torch.inference_mode()
def save_sample(backbone: Backbone, view: View, path: Path) -> None:
    grid = torch.tensor([view.picture.height // PATCH, view.picture.width // PATCH])
    tensors = {"tokens": backbone(pixels_of(view.picture))[0].half(), "grid": grid}
    if view.mask:
        tensors["mask"] = torch.from_numpy(np.array(view.mask))
    else:
        colours = view.picture.resize(cell_size(view.picture))
        tensors["colours"] = torch.from_numpy(np.array(colours))
    save_file(tensors, path, {"scene": view.scene, "product": view.product or ""})


def cache_features(data: Path, cache: Path) -> None:
    cache.mkdir(parents=True, exist_ok=True)
    backbone = Backbone()
    for name, make in plan_views(data):
        path = cache / f"{name}.safetensors"
        if not path.exists():
            save_sample(backbone, make(Random(name)), path)
