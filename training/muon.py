"""The Muon optimiser in 32 bits. PyTorch's own works in bfloat16, which is slow on most CPUs."""

import torch
from torch import Tensor

MOMENTUM = 0.95


def orthogonalise(matrix: Tensor) -> Tensor:
    """Brings all singular values near 1 by Newton-Schulz iteration."""
    if len(matrix) > matrix.shape[1]:
        return orthogonalise(matrix.T).T
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (2.0315 * gram @ gram - 4.775 * gram) @ matrix
    return matrix


class Muon:
    def __init__(self, matrices: list[Tensor], decay: float) -> None:
        self.velocities = {matrix: torch.zeros_like(matrix) for matrix in matrices}
        self.decay = decay

    @torch.no_grad()
    def step(self, rate: float) -> None:
        for matrix, velocity in self.velocities.items():
            assert matrix.grad is not None
            velocity.lerp_(matrix.grad, 1 - MOMENTUM)
            update = orthogonalise(matrix.grad.lerp(velocity, MOMENTUM))
            # At this scale an update is as large as AdamW's, so the two share one rate.
            scale = 0.2 * max(matrix.shape) ** 0.5
            matrix.mul_(1 - rate * self.decay).sub_(update, alpha=rate * scale)
