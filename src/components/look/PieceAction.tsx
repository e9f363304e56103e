import lowerFirst from 'lodash/lowerFirst';
import type { ReactElement } from 'react';
import { formatLookPrice } from '../../utils/format/look';
import { formatAmount } from '../../utils/format/money';
import type { ResultItem, ScanResult } from '../../utils/store/useScanResult';
import { TextLink } from '../controls/TextLink';
import { useItemChoice } from './useItemChoice';

/** What takes a piece out of the look, or brings it in. */
export function PieceAction({ item, result }: { item: ResultItem; result: ScanResult }): ReactElement | null {
  const { scanId, look, setLimit, widen } = result;
  const chooseForItem = useItemChoice(scanId, item.id);
  const out = look.leftOut.find(({ itemId }) => itemId === item.id);
  const link = (label: string, onPress: () => void) => (
    <TextLink
      strong={Boolean(out)}
      label={label}
      name={`${label}: ${lowerFirst(item.name)}`}
      onPress={onPress}
    />
  );

  if (!out) return link('Skip', () => chooseForItem('skip'));
  if (out.reason === 'skipped') return link('Put back', () => chooseForItem('best'));
  const { leastLimit, nearestPrice } = out;
  if (leastLimit !== null)
    return link(`Raise to ${formatAmount(leastLimit, look.currency)}`, () => setLimit(leastLimit));
  return nearestPrice ? link(`Widen to ${formatLookPrice(nearestPrice)}`, () => widen(nearestPrice)) : null;
}
