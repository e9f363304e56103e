/** The closest styles met so far, closest first, each in its closest colour. */
export class Leaders {
  readonly list: { styleId: string; likeness: number }[] = [];
  /** What a product must reach to join them. */
  bar: number;
  readonly #count: number;

  constructor(count: number, least: number) {
    this.#count = count;
    this.bar = least;
  }

  add(styleId: string, likeness: number): void {
    const { list } = this;
    const held = list.findIndex((leader) => leader.styleId === styleId);
    if (held >= 0) {
      if (list[held]!.likeness >= likeness) return;
      list.splice(held, 1);
    }
    list.splice(list.findLastIndex((leader) => leader.likeness >= likeness) + 1, 0, { styleId, likeness });
    if (list.length > this.#count) list.pop();
    if (list.length === this.#count) this.bar = list.at(-1)!.likeness;
  }
}
