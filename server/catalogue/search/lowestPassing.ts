/** Far above any price, and low enough that doubles still count in ones. */
const HIGHEST = 2 ** 50;

/** The lowest whole number, from 0, that passes a test which all higher ones pass too. */
export function lowestPassing(passes: (value: number) => boolean): number {
  let high = 1;
  while (high < HIGHEST && !passes(high)) high *= 2;
  let low = Math.floor(high / 2);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
