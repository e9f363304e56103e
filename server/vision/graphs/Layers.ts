import { TensorProto_DataType as DataType } from 'onnx-buf';
import type { Tensor } from '../runtime/passes.ts';
import type { Graph } from './Graph.ts';
import type { Weights } from './Weights.ts';

export type Precision = 'fp32' | 'int8';
type Floats = Tensor<Float32Array>;

/** Seven bits, since products of 8-bit levels saturate on processors without VNNI. */
const TOP_LEVEL = 63;

/** PyTorch keeps a row per output, and MatMul wants a column per output. */
function transposed({ data, dims: [rows = 0, columns = 0] }: Floats): Floats {
  const turned = new Float32Array(data.length);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++)
      turned[column * rows + row] = data[row * columns + column]!;
  }
  return { data: turned, dims: [columns, rows] };
}

/** One scale per column. */
function quantised({ data, dims }: Floats): { levels: Tensor<Int8Array>; scales: Floats } {
  const columns = dims[1]!;
  const scales = new Float32Array(columns).fill(1e-12);
  const levels = new Int8Array(data.length);
  for (let i = 0; i < data.length; i++) {
    scales[i % columns] = Math.max(scales[i % columns]!, Math.abs(data[i]!) / TOP_LEVEL);
  }
  for (let i = 0; i < data.length; i++) levels[i] = Math.round(data[i]! / scales[i % columns]!);
  return { levels: { data: levels, dims }, scales: { data: scales, dims: [columns] } };
}

/** The parts that transformers share, written into a graph from the tensors under a key. */
export class Layers {
  readonly graph: Graph;
  readonly weights: Weights;
  readonly #precision: Precision;

  constructor(graph: Graph, weights: Weights, precision: Precision = 'fp32') {
    this.graph = graph;
    this.weights = weights;
    this.#precision = precision;
  }

  weight(key: string): string {
    return this.graph.constant(this.weights.get(key));
  }

  linear(x: string, key: string): string {
    const { graph } = this;
    const matrix = transposed(this.weights.get(`${key}.weight`));
    const bias = this.weight(`${key}.bias`);
    if (this.#precision === 'fp32')
      return graph.op('Add', [graph.op('MatMul', [x, graph.constant(matrix)]), bias]);
    const { levels, scales } = quantised(matrix);
    return graph.op('ms.DynamicQuantizeMatMul', [
      x,
      graph.constant(levels),
      graph.constant(scales),
      '',
      bias,
    ]);
  }

  norm(x: string, key: string): string {
    const inputs = [x, this.weight(`${key}.weight`), this.weight(`${key}.bias`)];
    return this.graph.op('LayerNormalization', inputs, { epsilon: { float: 1e-6 } });
  }

  /** `keys` name the query, key and value projections. */
  selfAttention(x: string, keys: string[], heads: number): string {
    const projections = keys.map((key) => this.linear(x, key));
    return this.graph.op('ms.MultiHeadAttention', projections, { num_heads: heads });
  }

  mlp(x: string, key: string, activation: 'ms.Gelu' | 'ms.FastGelu'): string {
    return this.linear(this.graph.op(activation, [this.linear(x, `${key}.fc1`)]), `${key}.fc2`);
  }

  /** Declares the input `pixels`, RGB bytes as sharp gives them, and standardises it to [1, 3, height, width]. */
  pixels(mean: number[], deviation: number[]): string {
    const { graph } = this;
    const bytes = graph.input('pixels', 'uint8', [1, 'height', 'width', 3]);
    const planes = graph.op('Cast', [graph.op('Transpose', [bytes], { perm: [0, 3, 1, 2] })], {
      to: DataType.FLOAT,
    });
    const perChannel = (values: number[]): string =>
      graph.constant({ data: Float32Array.from(values, (value) => value * 255), dims: [3, 1, 1] });
    return graph.op('Div', [graph.op('Sub', [planes, perChannel(mean)]), perChannel(deviation)]);
  }

  /** Patch tokens [1, patches, width], plus the learned square of positions stretched to the picture's grid. */
  patchTokens(pixels: string, key: string, positions: Float32Array): string {
    const { graph } = this;
    const kernel = this.weights.get(`${key}.weight`);
    const [width = 0, , patch = 0] = kernel.dims;
    const side = Math.sqrt(positions.length / width);
    const grid = graph.op('Conv', [pixels, graph.constant(kernel), this.weight(`${key}.bias`)], {
      strides: [patch, patch],
    });

    // Resizing the positions themselves costs a tenth of a pass. Bicubic resizing is linear and separable,
    // so two products with a resized identity matrix give the same values in about a millisecond.
    const identity = graph.constant({
      data: Float32Array.from({ length: side * side }, (_, i) => Number(i % (side + 1) === 0)),
      dims: [side, side],
    });
    const stretch = (axis: number): string => {
      const size = graph.op('Shape', [grid], { start: axis, end: axis + 1 });
      const sizes = graph.op('Concat', [size, graph.ints(side)], { axis: 0 });
      return graph.op('Resize', [identity, '', '', sizes], { mode: 'cubic' });
    };
    const rows = graph.op('MatMul', [
      stretch(2),
      graph.constant({ data: positions, dims: [side, side * width] }),
    ]);
    const cells = graph.op('MatMul', [stretch(3), graph.op('Reshape', [rows, graph.ints(-1, side, width)])]);

    const asTokens = (x: string): string => graph.op('Reshape', [x, graph.ints(1, -1, width)]);
    return graph.op('Add', [
      asTokens(graph.op('Transpose', [grid], { perm: [0, 2, 3, 1] })),
      asTokens(cells),
    ]);
  }
}
