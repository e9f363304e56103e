import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayPrice } from '../../../core/money';
import { Action } from '../../components/Action';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { ProductCard } from '../../components/ProductCard';
import type { Failure } from '../../utils/api/failure';
import { formatPrice } from '../../utils/format/money';
import type { ResultItem } from '../../utils/store/useScanResult';
import { space } from '../../utils/theme/scales';

interface Props extends Pick<ComponentProps<typeof ProductCard>, 'onCollect' | 'removal'> {
  item: ResultItem;
  /** Why the server could not complete the list. */
  failure: Failure | null;
  onWiden: (price: DisplayPrice) => void;
  onRetry: () => void;
}

export const EMPTY_TITLES = {
  searching: 'Searching…',
  out_of_budget: 'No matches in budget',
  nothing_close: 'Nothing close yet',
};

/** All twenty would push the next item five screens away. */
const FIRST_SHOWN = 6;

export function ItemMatches({ item, failure, onWiden, onRetry, ...card }: Props): ReactElement {
  const { matches, empty, nearestPrice } = item;
  const [showAll, setShowAll] = useState(false);

  if (empty === 'searching') {
    return failure ? (
      <EmptyState title="Couldn't search this budget" detail={failure.message}>
        <Action kind="outline" label="Try again" onPress={onRetry} />
      </EmptyState>
    ) : (
      <Loading label={EMPTY_TITLES.searching} />
    );
  }
  if (empty === 'nothing_close') {
    return (
      <EmptyState
        title={EMPTY_TITLES[empty]}
        detail="The shops have nothing like this at any price. Open this scan another day to search their new stock."
      />
    );
  }
  if (empty === 'out_of_budget') {
    return (
      <EmptyState title={EMPTY_TITLES[empty]}>
        {nearestPrice && (
          <Action
            label={`Widen budget to ${formatPrice(nearestPrice)}`}
            onPress={() => onWiden(nearestPrice)}
          />
        )}
      </EmptyState>
    );
  }

  const shown = showAll ? matches : matches.slice(0, FIRST_SHOWN);
  return (
    <View style={styles.matches}>
      <View style={styles.grid}>
        {shown.map((match) => (
          <ProductCard key={match.id} product={match} {...card} />
        ))}
      </View>
      {shown.length < matches.length && (
        <Action
          kind="outline"
          label={`Show ${matches.length - shown.length} more`}
          onPress={() => setShowAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  matches: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.l },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
