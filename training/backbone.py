"""DINOv2, with low-rank changes to its later blocks. server/vision/graphs/adapted.ts adds them."""

import numpy as np
import torch
from PIL import Image
from torch import Tensor, nn
from torch.nn import functional
from transformers import Dinov2Model

MODEL = "facebook/dinov2-small"
REVISION = "ed25f3a31f01632728cabb09d1542f84ab7b0056"
LAYERS = (6, 9, 12)
MEAN = torch.tensor([0.485, 0.456, 0.406])
DEVIATION = torch.tensor([0.229, 0.224, 0.225])

FROZEN_BLOCKS = 6
RANK = 8
PUBLISHED_NAMES = {
    "q_proj": "attention.query",
    "k_proj": "attention.key",
    "v_proj": "attention.value",
    "o_proj": "output.dense",
}


def published_name(name: str) -> str:
    """transformers renames the attention's layers as it loads them. The server does not."""
    return ".".join(PUBLISHED_NAMES.get(part, part) for part in name.split("."))


def pixels_of(picture: Image.Image) -> Tensor:
    return ((torch.from_numpy(np.array(picture)) / 255 - MEAN) / DEVIATION).permute(2, 0, 1)[None]


class Adapter(nn.Module):
    """A frozen linear layer whose weight gains `up @ down`."""

    def __init__(self, frozen: nn.Linear) -> None:
        super().__init__()
        self.frozen = frozen
        self.down = nn.Parameter(torch.randn(RANK, frozen.in_features) / frozen.in_features**0.5)
        self.up = nn.Parameter(torch.zeros(frozen.out_features, RANK))

    def forward(self, tokens: Tensor) -> Tensor:
        adapted: Tensor = self.frozen(tokens) + tokens @ self.down.T @ self.up.T
        return adapted


class Backbone(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.model = Dinov2Model.from_pretrained(MODEL, revision=REVISION).requires_grad_(False)

    def add_adapters(self) -> dict[str, nn.Parameter]:
        later = self.model.encoder.layer[FROZEN_BLOCKS:]
        for name, module in list(later.named_modules()):
            if isinstance(module, nn.Linear):
                later.set_submodule(name, Adapter(module))
        return {name: w for name, w in self.model.named_parameters() if w.requires_grad}

    def forward(self, pixels: Tensor) -> Tensor:
        """The class token and the patches, each with its normalised layers side by side."""
        tokens = self.model.embeddings(pixels)
        kept = []
        for depth, layer in enumerate(self.model.encoder.layer, 1):
            tokens = layer(tokens)
            if depth in LAYERS:
                kept.append(functional.layer_norm(tokens, tokens.shape[-1:], eps=1e-6))
        return torch.cat(kept, dim=2)
