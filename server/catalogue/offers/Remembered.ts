const MOST_KEPT = 2000;

/** A feed repeats its filings, sizes and titles over many rows, so each is worked out once. */
export class Remembered<Value> {
  readonly #values = new Map<string, Value>();

  get(key: string, workOut: () => Value): Value {
    if (this.#values.size >= MOST_KEPT) this.#values.clear();
    if (!this.#values.has(key)) this.#values.set(key, workOut());
    return this.#values.get(key)!;
  }
}
