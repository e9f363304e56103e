import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  TensorProto_DataType as DataType,
  type AttributeProtoSchema,
  type NodeProtoSchema,
  type TensorProtoSchema,
  type ValueInfoProtoSchema,
} from 'onnx-buf';
import type { Tensor } from '../runtime/passes.ts';

/** A plain number is an integer. */
type Attribute = number | number[] | string | { float: number };
type ValueInfo = MessageInitShape<typeof ValueInfoProtoSchema>;

const ELEMENT_TYPES = { float32: DataType.FLOAT, uint8: DataType.UINT8, int32: DataType.INT32 };
const CONSTANT_TYPES = {
  Float32Array: DataType.FLOAT,
  Int8Array: DataType.INT8,
  Uint8Array: DataType.UINT8,
  BigInt64Array: DataType.INT64,
};

function attributeOf(name: string, value: Attribute): MessageInitShape<typeof AttributeProtoSchema> {
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: BigInt(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

function valueInfo(name: string, elemType: number, dims?: (number | string)[]): ValueInfo {
  const dim = dims?.map((size) => ({
    value:
      typeof size === 'string'
        ? { case: 'dimParam' as const, value: size }
        : { case: 'dimValue' as const, value: BigInt(size) },
  }));
  return { name, type: { value: { case: 'tensorType', value: { elemType, shape: dim && { dim } } } } };
}

/** An ONNX graph (opset 19) being written. Methods return the name of a value, for later nodes to read. */
export class Graph {
  readonly #nodes: MessageInitShape<typeof NodeProtoSchema>[] = [];
  readonly #constants: MessageInitShape<typeof TensorProtoSchema>[] = [];
  readonly #inputs: ValueInfo[] = [];
  readonly #outputs: ValueInfo[] = [];

  /** A named size may differ from pass to pass. */
  input(name: string, type: keyof typeof ELEMENT_TYPES, dims: (number | string)[]): string {
    this.#inputs.push(valueInfo(name, ELEMENT_TYPES[type], dims));
    return name;
  }

  output(name: string, value: string): void {
    this.#nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.#outputs.push(valueInfo(name, DataType.FLOAT));
  }

  constant({ data, dims }: Tensor<Float32Array | Int8Array | Uint8Array | BigInt64Array>): string {
    const name = `c${this.#constants.length}`;
    this.#constants.push({
      name,
      dataType: CONSTANT_TYPES[data[Symbol.toStringTag]],
      dims: dims.map(BigInt),
      rawData: new Uint8Array(data.buffer as ArrayBuffer, data.byteOffset, data.byteLength),
    });
    return name;
  }

  ints(...values: number[]): string {
    return this.constant({ data: BigInt64Array.from(values, BigInt), dims: [values.length] });
  }

  floats(...values: number[]): string {
    return this.constant({ data: Float32Array.from(values), dims: [values.length] });
  }

  /** ONNX Runtime's own operators are written `ms.Gelu`. An empty name skips an optional input. */
  op(type: string, input: string[], attributes: Record<string, Attribute> = {}): string {
    const name = `n${this.#nodes.length}`;
    this.#nodes.push({
      opType: type.replace('ms.', ''),
      domain: type.startsWith('ms.') ? 'com.microsoft' : '',
      input,
      output: [name],
      attribute: Object.entries(attributes).map(([key, value]) => attributeOf(key, value)),
    });
    return name;
  }

  toOnnx(name: string): Uint8Array {
    const model = create(ModelProtoSchema, {
      irVersion: 9n,
      opsetImport: [{ version: 19n }, { domain: 'com.microsoft', version: 1n }],
      graph: {
        name,
        node: this.#nodes,
        initializer: this.#constants,
        input: this.#inputs,
        output: this.#outputs,
      },
    });
    return toBinary(ModelProtoSchema, model);
  }
}
