import type { Tensors, Weights } from './Weights.ts';

/** A model's weights with the low-rank changes of training/backbone.py added, so that they cost no time. */
export const adapted = (published: Tensors, adapters: Weights): Tensors => ({
  get(key) {
    const tensor = published.get(key);
    const layer = key.replace(/\.weight$/, '');
    if (!adapters.has(`${layer}.up`)) return tensor;
    const [up, down] = [adapters.get(`${layer}.up`), adapters.get(`${layer}.down`)];
    const [rank = 0, columns = 0] = down.dims;
    const data = tensor.data.map((value, at) => {
      const [row, column] = [Math.floor(at / columns), at % columns];
      let change = 0;
      for (let k = 0; k < rank; k++) change += up.data[row * rank + k]! * down.data[k * columns + column]!;
      return value + change;
    });
    return { data, dims: tensor.dims };
  },
});
