"""Muon for the head's matrices and AdamW for the rest, at a rate that falls to 0."""

import torch
from torch import Tensor

from head import WIDTH, Head
from muon import Muon

WARM_UP = 30
DECAY = 0.2


class Descent:
    def __init__(self, head: Head, more: list[Tensor], rate: float, steps: int) -> None:
        torch.set_flush_denormal(True)
        self.weights = [*head.parameters(), *more]
        matrices: list[Tensor] = [w for w in head.parameters() if w.ndim == 2 and len(w) >= WIDTH]
        self.muon = Muon(matrices, DECAY)
        others = [weight for weight in self.weights if weight not in set(matrices)]
        self.adam = torch.optim.AdamW(others, betas=(0.9, 0.98), fused=True)
        self.rate = rate
        self.steps = steps

    def take(self, step: int, loss: Tensor) -> None:
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(self.weights, 1)
        rate = self.rate * min((step + 1) / WARM_UP, 1 - step / self.steps)
        self.adam.param_groups[0]["lr"] = rate
        self.adam.step()
        self.muon.step(rate)
        for weight in self.weights:
            weight.grad = None
        if step % 100 == 0:
            print(f"step {step} of {self.steps}: loss {loss.item():.3f}", flush=True)
