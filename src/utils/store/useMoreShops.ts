import { useEffect, useRef } from 'react';
import type { Item } from '../../../core/api/scans';

interface Occasion {
  revision: number;
  sliding: boolean;
}

/**
 * An outside search costs money. Opening a result and changing an item each allow one, and a slider's move ends that.
 * Answers with the function that allows one more.
 */
export function useMoreShops(
  items: readonly Item[],
  { revision, sliding }: Occasion,
  search: (itemId: string) => void,
): () => void {
  const isAllowed = useRef(true);
  useEffect(() => void (isAllowed.current &&= !sliding), [sliding]);
  useEffect(() => void (isAllowed.current = true), [revision]);
  const unasked = items.find(({ moreShops }) => moreShops === 'unasked');
  useEffect(() => {
    if (!unasked || !isAllowed.current) return;
    isAllowed.current = false;
    search(unasked.id);
  }, [unasked, search]);
  return () => void (isAllowed.current = true);
}
