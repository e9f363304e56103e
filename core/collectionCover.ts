/** Of a collection's entries, newest first: the product added last or, in a collection of scans, the scan. */
export const coverOf = <Entry extends { kind: 'product' | 'scan' }>(
  entries: readonly Entry[],
): Entry | undefined => entries.find(({ kind }) => kind === 'product') ?? entries[0];
