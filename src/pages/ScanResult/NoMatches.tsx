import type { ReactElement } from 'react';
import type { DisplayPrice } from '../../../core/money';
import { Action } from '../../components/Action';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import type { Failure } from '../../utils/api/failure';
import { formatPrice } from '../../utils/format/money';
import type { ResultItem } from '../../utils/store/useScanResult';

export const EMPTY_TITLES: Record<NonNullable<ResultItem['empty']>, string> = {
  searching: 'Searching…',
  unsearched: "Couldn't search this budget",
  out_of_budget: 'No matches in budget',
  nothing_close: 'Nothing close yet',
  all_dismissed: 'Nothing else close',
};

interface Props {
  item: ResultItem;
  /** Why the server could not complete the list. */
  failure: Failure | null;
  onWiden: (price: DisplayPrice) => void;
  onRetry: () => void;
}

/** Why an item has no cards, and what to do about it. */
export function NoMatches({ item, failure, onWiden, onRetry }: Props): ReactElement | null {
  const { empty, nearestPrice } = item;
  if (!empty) return null;
  const title = EMPTY_TITLES[empty];
  const widen = nearestPrice && {
    label: `Widen budget to ${formatPrice(nearestPrice)}`,
    onPress: () => onWiden(nearestPrice),
  };

  switch (empty) {
    case 'searching':
      return <Loading label={title} />;
    case 'unsearched':
      return (
        <EmptyState title={title} detail={failure?.message}>
          <Action kind="outline" label="Try again" onPress={onRetry} />
          {widen && <Action kind="text" {...widen} />}
        </EmptyState>
      );
    case 'out_of_budget':
      return <EmptyState title={title}>{widen && <Action {...widen} />}</EmptyState>;
    case 'nothing_close':
      return (
        <EmptyState
          title={title}
          detail="The shops have nothing like this at any price. Open this scan another day to search their new stock."
        />
      );
    case 'all_dismissed':
      return <EmptyState title={title} detail="You have hidden all that the shops have like this." />;
  }
}
