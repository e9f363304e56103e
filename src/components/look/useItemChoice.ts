import { useCallback } from 'react';
import type { Match } from '../../../core/api/products';
import { useAppDispatch } from '../../utils/store/hooks';
import { chooseForItem } from '../../utils/store/thunks/choices';

export function useItemChoice(scanId: string, itemId: string): (choice: Match | 'skip' | 'best') => void {
  const dispatch = useAppDispatch();
  return useCallback((choice) => dispatch(chooseForItem(scanId, itemId, choice)), [dispatch, scanId, itemId]);
}
