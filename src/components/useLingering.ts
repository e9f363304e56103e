import { useEffect, useState } from 'react';

const LINGER_MS = 500;

/** The list, except that a removed row keeps its place for a moment, so that nothing slides under the finger. */
export function useLingering<Row>(rows: readonly Row[]): readonly Row[] {
  const [shown, setShown] = useState(rows);
  const shrank = rows.length < shown.length;
  if (!shrank && rows !== shown) setShown(rows);
  useEffect(() => {
    if (!shrank) return;
    const timer = setTimeout(() => setShown(rows), LINGER_MS);
    return () => clearTimeout(timer);
  }, [rows, shrank]);
  return shrank ? shown : rows;
}
