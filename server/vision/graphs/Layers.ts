import { TensorProto_DataType as DataType } from 'onnx-buf';
import { memoised } from '../memoised.ts';
import type { Tensor } from '../runtime/passes.ts';
import type { Graph } from './Graph.ts';
import type { Tensors } from './Weights.ts';

export type Precision = 'fp32' | 'int8';
/** Plain int8 has one scale for a layer's whole input, which is quicker to load and to share among cores. */
type Arithmetic = Precision | 'int8 by token';
type Floats = Tensor<Float32Array>;

/** Seven bits, since products of 8-bit levels saturate on processors without VNNI. */
const TOP_LEVEL = 63;
/** GELU never falls further below 0 than this, so most of its levels can go to the positive side. */
const GELU_DIP = 0.17;
const GELU_ZERO = 24;

interface TokenBytes {
  bytes: string;
  /** What one level of each token is worth. */
  steps: string;
  /** The level that stands for 0. */
  zero: string;
}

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
  readonly weights: Tensors;
  readonly #arithmetic: Arithmetic;

  constructor(graph: Graph, weights: Tensors, arithmetic: Arithmetic = 'fp32') {
    this.graph = graph;
    this.weights = weights;
    this.#arithmetic = arithmetic;
  }

  weight(key: string): string {
    return this.graph.constant(this.weights.get(key));
  }

  /** The inputs of an operator that takes a weight and a bias. */
  withKernel(x: string, key: string): string[] {
    return [x, this.weight(`${key}.weight`), this.weight(`${key}.bias`)];
  }

  linear(x: string, key: string, isRectified = false): string {
    return this.#product(x, key, isRectified, this.weight(`${key}.bias`));
  }

  /** The bias is left out for the operators that add it on their way. */
  #product(x: string, key: string, isRectified = false, bias = ''): string {
    const { graph } = this;
    const biased = (product: string): string => (bias ? graph.op('Add', [product, bias]) : product);
    const matrix = transposed(this.weights.get(`${key}.weight`));
    if (this.#arithmetic === 'fp32') return biased(graph.op('MatMul', [x, graph.constant(matrix)]));
    const rounded = quantised(matrix);
    const [levels, scales] = [graph.constant(rounded.levels), graph.constant(rounded.scales)];
    if (this.#arithmetic === 'int8')
      return graph.op('ms.DynamicQuantizeMatMul', [x, levels, scales, '', bias]);
    const { bytes, steps, zero } = this.#tokenBytes(x, isRectified);
    const product = graph.op('ms.MatMulIntegerToFloat', [bytes, levels, graph.floats(1), scales, zero]);
    return biased(graph.op('Mul', [product, steps]));
  }

  /**
   * Each token has a scale of its own. A few of SigLIP's are far larger than the rest, and one scale for all of them
   * leaves the others with almost no levels.
   */
  readonly #tokenBytes = memoised((x: string, isRectified: boolean): TokenBytes => {
    const { graph } = this;
    const extreme = (type: string): string => graph.op(type, [x, graph.ints(-1)]);
    const zeroLevel = isRectified ? GELU_ZERO : 128;
    const reach = isRectified
      ? graph.floats((GELU_DIP * (255 - zeroLevel)) / zeroLevel)
      : graph.op('Neg', [extreme('ReduceMin')]);
    const steps = graph.op('Div', [
      graph.op('Max', [extreme('ReduceMax'), reach]),
      graph.floats(255 - zeroLevel),
    ]);
    const flatSteps = graph.op('Reshape', [steps, graph.ints(-1)]);
    const zero = graph.constant({ data: Uint8Array.of(zeroLevel), dims: [] });
    const zeros = graph.op('Expand', [zero, graph.op('Shape', [flatSteps])]);
    return { bytes: graph.op('QuantizeLinear', [x, flatSteps, zeros], { axis: 1 }), steps, zero };
  });

  norm(x: string, key: string): string {
    return this.graph.op('LayerNormalization', this.withKernel(x, key), { epsilon: { float: 1e-6 } });
  }

  /** `keys` name the query, key and value projections. */
  selfAttention(x: string, keys: string[], heads: number): string {
    const { graph } = this;
    const biases = graph.op(
      'Concat',
      keys.map((key) => this.weight(`${key}.bias`)),
      { axis: 0 },
    );
    const projections = keys.map((key) => this.#product(x, key));
    return graph.op('ms.MultiHeadAttention', [...projections, biases], { num_heads: heads });
  }

  mlp(x: string, key: string, activation: 'ms.BiasGelu' | 'ms.FastGelu'): string {
    const { graph } = this;
    const hidden = graph.op(activation, [this.#product(x, `${key}.fc1`), this.weight(`${key}.fc1.bias`)]);
    return this.linear(hidden, `${key}.fc2`, true);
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
    const [width = 0, , patch = 0] = this.weights.get(`${key}.weight`).dims;
    const side = Math.sqrt(positions.length / width);
    const grid = graph.op('Conv', this.withKernel(pixels, key), { strides: [patch, patch] });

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
