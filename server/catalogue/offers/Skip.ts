/** Why a row is left out. A report groups by `reason`, and shows `value` in its examples. */
export class Skip {
  readonly reason: string;
  readonly value: string | undefined;

  constructor(reason: string, value?: string) {
    this.reason = reason;
    this.value = value;
  }
}
