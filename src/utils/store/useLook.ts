import { useMemo } from 'react';
import type { FixedPick, ScanLook } from '../../../core/api/look';
import type { Match } from '../../../core/api/products';
import type { Original } from '../../../core/api/scans';
import { withinBudget } from '../../../core/budget';
import { planLooks } from '../../../core/look';
import { useAppSelector } from './hooks';
import { budgetOf } from './resultView';
import { selectDismissedStyles } from './selectors';
import type { HeldItem } from './types';
import type { ScanChoices } from './useScanChoices';

/** The server's rule on what the phone holds. Every total is solved at once, so dragging one only reads it off. */
export function useLook(
  items: readonly HeldItem[],
  { budget, limit, picks, skips }: ScanChoices,
  original: Original | null,
): ScanLook {
  const dismissedStyles = useAppSelector(selectDismissedStyles);
  const plan = useMemo(() => {
    const lost: FixedPick[] = [];
    const pieces = items.map(({ id: itemId, category, matches, options = [], lostPick }) => {
      const wanted = [...options, ...matches].filter(({ styleId }) => !dismissedStyles.has(styleId));
      const pick = picks.find((fixed) => fixed.itemId === itemId);
      if (pick && pick.productId === lostPick) lost.push(pick);
      const own = budgetOf(itemId, budget, original);
      return {
        itemId,
        category,
        candidates: wanted.filter(({ displayPrice }) => withinBudget(displayPrice, own)),
        fixed: wanted.find(({ id }) => id === pick?.productId),
        skipped: skips.includes(itemId),
      };
    });
    return { lookAt: planLooks<Match>(pieces, budget.currency), lost };
  }, [items, budget, picks, skips, dismissedStyles, original]);
  return useMemo(() => ({ ...plan.lookAt(limit), lost: plan.lost }), [plan, limit]);
}
