import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectOnline } from './selectors';
import { checkAvailable } from './thunks/products';
import type { SavedProduct } from './types';

/** For a card on screen: reads today's price and stock of a saved product that the server has not read for hours. */
export function useCheckedProduct({ id, unchecked }: Pick<SavedProduct, 'id' | 'unchecked'>): void {
  const dispatch = useAppDispatch();
  const isDue = useAppSelector((state) => unchecked && selectOnline(state));
  useEffect(() => {
    if (isDue) void dispatch(checkAvailable(id));
  }, [dispatch, id, isDue]);
}
