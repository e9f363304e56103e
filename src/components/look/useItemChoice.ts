import { useCallback } from 'react';
import { useAppDispatch } from '../../utils/store/hooks';
import { chooseForItem } from '../../utils/store/thunks/choices';
import type { Product } from '../../utils/store/types';

export function useItemChoice(scanId: string, itemId: string): (choice: Product | 'skip' | 'best') => void {
  const dispatch = useAppDispatch();
  return useCallback((choice) => dispatch(chooseForItem(scanId, itemId, choice)), [dispatch, scanId, itemId]);
}
