import { useState, type ReactElement } from 'react';
import type { Filter } from '../../../core/api/scans';
import { hiddenText } from '../../../core/productFacts';
import { Action } from '../../components/Action';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Overlay } from '../../components/Overlay';
import { CountrySheet } from '../../components/preferences/CountrySheet';
import { SizesSheet } from '../../components/preferences/SizesSheet';
import { useSaveProfile } from '../../components/preferences/useSaveProfile';
import { SearchTheWeb } from '../../components/SearchTheWeb';
import { EMPTY_TITLES } from '../../utils/format/look';
import { formatPrice } from '../../utils/format/money';
import { useAppSelector } from '../../utils/store/hooks';
import { selectProfile } from '../../utils/store/selectors';
import type { ResultItem, ScanResult } from '../../utils/store/useScanResult';

const DETAILS = {
  still_reading: 'Matches will appear here as they are found.',
  nothing_close: 'The shops have nothing like this at any price.',
  nothing_cheaper: 'The shops have nothing like this for less than the original.',
  all_dismissed: 'You have hidden all that the shops have like this.',
};

const FILTER_ACTIONS: Record<Filter, string> = {
  size: 'Change sizes',
  country: 'Change country',
  second_hand: 'Show second-hand',
};

/** Why an item has no cards, and what to do about it. */
export function NoMatches({ item, result }: { item: ResultItem; result: ScanResult }): ReactElement | null {
  const { empty, nearestPrice, description } = item;
  if (!empty) return null;
  const title = EMPTY_TITLES[empty];
  const widen = nearestPrice && {
    label: `Widen budget to ${formatPrice(nearestPrice)}`,
    onPress: () => result.widen(nearestPrice),
  };

  switch (empty) {
    case 'searching':
      return <Loading label={title} />;
    case 'unsearched':
      return (
        <EmptyState title={title} detail={result.failure?.message}>
          <Action kind="outline" label="Try again" onPress={result.reload} />
          {widen && <Action kind="text" {...widen} />}
        </EmptyState>
      );
    case 'still_reading':
      return <EmptyState title={title} detail={DETAILS[empty]} />;
    case 'out_of_budget':
    case 'filtered':
      return (
        <Hidden title={title} by={item.emptiedBy ?? []}>
          {widen && <Action {...widen} />}
        </Hidden>
      );
    case 'nothing_close':
    case 'nothing_cheaper':
    case 'all_dismissed':
      return (
        <EmptyState title={title} detail={DETAILS[empty]}>
          <SearchTheWeb words={description} />
        </EmptyState>
      );
  }
}

interface HiddenProps {
  title: string;
  by: Filter[];
  children: ReactElement | null;
}

/** Names each of the shopper's filters that hides a match, and offers to change it. */
function Hidden({ title, by, children }: HiddenProps): ReactElement {
  const profile = useAppSelector(selectProfile);
  const save = useSaveProfile();
  const [editing, setEditing] = useState<Filter>();
  const close = () => setEditing(undefined);
  return (
    <EmptyState title={title} detail={hiddenText(by, profile?.country) || undefined}>
      {children}
      {by.map((filter) => (
        <Action
          key={filter}
          kind="outline"
          label={FILTER_ACTIONS[filter]}
          onPress={() => (filter === 'second_hand' ? save({ newOnly: false }) : setEditing(filter))}
        />
      ))}
      {editing && (
        <Overlay>
          {editing === 'size' ? <SizesSheet onClose={close} /> : <CountrySheet onClose={close} />}
        </Overlay>
      )}
    </EmptyState>
  );
}
