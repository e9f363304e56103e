import { useState, type ReactElement } from 'react';
import type { ProfileChange } from '../../../core/api/account';
import type { Item } from '../../../core/api/scans';
import { hiddenText } from '../../../core/productFacts';
import { Action } from '../../components/controls/Action';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loading } from '../../components/feedback/Loading';
import { Overlay } from '../../components/overlays/Overlay';
import { CountrySheet } from '../../components/preferences/CountrySheet';
import { SizesSheet } from '../../components/preferences/SizesSheet';
import { useSaveProfile, useSavingSettings } from '../../components/preferences/useSaveProfile';
import { SearchTheWeb } from '../../components/products/SearchTheWeb';
import { emptyTitle, leftOutText } from '../../utils/format/look';
import { formatPrice } from '../../utils/format/money';
import { useAppSelector } from '../../utils/store/hooks';
import { selectHidden } from '../../utils/store/resultTerms';
import { selectProfile } from '../../utils/store/selectors';
import type { ResultItem, ScanResult } from '../../utils/store/useScanResult';

const DETAILS = {
  still_reading: 'Matches will appear here as they are found.',
  nothing_close: 'The shops have nothing like this at any price',
  nothing_cheaper: 'The shops have nothing like this for less than the original',
};

type Filter = NonNullable<Item['emptiedBy']>[number];

const FILTER_ACTIONS: Partial<Record<Filter, { label: string; setting: keyof ProfileChange }>> = {
  size: { label: 'Change sizes', setting: 'sizes' },
  unknown_size: { label: 'Show “Check size”', setting: 'knownSizeOnly' },
  country: { label: 'Change country', setting: 'country' },
  second_hand: { label: 'Show second-hand', setting: 'newOnly' },
};

/** Why an item has no cards, and what to do about it. */
export function NoMatches({ item, result }: { item: ResultItem; result: ScanResult }): ReactElement | null {
  const { empty, nearestPrice, description } = item;
  const hidesAny = useAppSelector((state) => selectHidden(state).size > 0);
  if (!empty) return null;
  const title = emptyTitle(item)!;
  const out = result.look.leftOut.find(({ itemId, nearestPrice: price }) => itemId === item.id && price);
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
    case 'more_shops':
      if (item.moreShops === 'searching') {
        return (
          <EmptyState title={title}>
            <Loading label={title} />
          </EmptyState>
        );
      }
      return (
        <EmptyState title={title}>
          {item.moreShops !== 'capped' && (
            <Action
              kind="outline"
              label={item.moreShops === 'unasked' ? 'Search more shops' : 'Try again'}
              onPress={() => result.searchMoreShops(item.id)}
            />
          )}
          <SearchTheWeb words={description} />
        </EmptyState>
      );
    case 'out_of_budget':
    case 'filtered':
      return (
        <Hidden
          title={out && result.limit !== null ? leftOutText(out, item, result) : title}
          by={item.emptiedBy ?? []}
        >
          {widen && <Action {...widen} />}
        </Hidden>
      );
    case 'nothing_close':
    case 'nothing_cheaper':
      return (
        <EmptyState
          title={title}
          detail={`${DETAILS[empty]}${hidesAny ? ', apart from any that you have hidden' : ''}.`}
        >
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
  const saving = useSavingSettings();
  const [editing, setEditing] = useState<Filter>();
  const close = () => setEditing(undefined);
  function change(filter: Filter): void {
    if (filter === 'second_hand') void save({ newOnly: false });
    else if (filter === 'unknown_size') void save({ knownSizeOnly: false });
    else setEditing(filter);
  }
  return (
    <EmptyState title={title} detail={hiddenText(by, profile?.country) || undefined}>
      {children}
      {by.map((filter) => {
        const action = FILTER_ACTIONS[filter];
        return (
          action && (
            <Action
              key={filter}
              kind="outline"
              label={action.label}
              busy={saving.includes(action.setting)}
              onPress={() => change(filter)}
            />
          )
        );
      })}
      {editing && (
        <Overlay>
          {editing === 'size' ? <SizesSheet onClose={close} /> : <CountrySheet onClose={close} />}
        </Overlay>
      )}
    </EmptyState>
  );
}
