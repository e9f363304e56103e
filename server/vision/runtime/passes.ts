/** An ONNX graph on disk. */
export interface Model {
  path: string;
  /** Its passes take a few milliseconds, so they go ahead of all others. */
  isLight: boolean;
  /** Writes the file again if it is damaged. A model that has this is checked each time that it is loaded. */
  mend?: () => Promise<unknown>;
}

export interface Tensor<Data = Float32Array | Uint8Array | Int32Array> {
  data: Data;
  dims: readonly number[];
}

export type Inputs = Record<string, Tensor>;
/** The outputs of every model are floats. */
export type Outputs = Record<string, Tensor<Float32Array>>;

/** Makes one pass of a model. */
export type RunPass = (model: Model, inputs: Inputs) => Promise<Outputs>;

export interface PassOptions {
  /** A shopper is waiting for it. */
  urgent: boolean;
  signal?: AbortSignal;
}

/** Where passes run. Benchmarks wrap it to keep, count or replay them. */
export interface Runner {
  lanes: number;
  /** Loads the models in every lane, so that no scan waits for that. */
  load(models: Model[]): Promise<void>;
  run(model: Model, inputs: Inputs, options: PassOptions): Promise<Outputs>;
  /** Resolves once shoppers' passes leave a lane free. A runner without it always has one to spare. */
  untilSpare?(signal: AbortSignal): Promise<void>;
  close(): Promise<void>;
}

/** Without inputs, the model is only loaded. */
export interface LaneRequest {
  path: string;
  threads: number;
  check: boolean;
  inputs?: Inputs;
}

export type LaneReply = { outputs: Outputs } | { error: string; isDamaged: boolean };
