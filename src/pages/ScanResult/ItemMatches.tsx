import { useEffect, useMemo, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Match } from '../../../core/api/products';
import { Action } from '../../components/Action';
import { useNotice } from '../../components/Notices';
import { ProductCard } from '../../components/ProductCard';
import { TextLink } from '../../components/TextLink';
import { Type } from '../../components/Type';
import { useAppDispatch } from '../../utils/store/hooks';
import { dismissProduct, undoDismiss } from '../../utils/store/thunks/products';
import type { Product } from '../../utils/store/types';
import type { ResultItem, ScanResult } from '../../utils/store/useScanResult';
import { space } from '../../utils/theme/scales';
import { EMPTY_TITLES, NoMatches } from './NoMatches';

interface Props extends Pick<ComponentProps<typeof ProductCard>, 'onCollect'> {
  item: ResultItem;
  result: ScanResult;
}

/** All twenty would push the next item five screens away. */
const FIRST_SHOWN = 6;
const LINGER_MS = 500;

/** "Not for me". The cards keep their places for a moment, so that nothing slides under the finger. */
function useDismissal(matches: Match[]): [Match[], ComponentProps<typeof ProductCard>['removal']] {
  const dispatch = useAppDispatch();
  const notify = useNotice();
  const latest = useRef(matches);
  useEffect(() => void (latest.current = matches), [matches]);

  const [lingering, setLingering] = useState<Match[]>();
  useEffect(() => {
    if (!lingering) return;
    const timer = setTimeout(() => setLingering(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [lingering]);

  const removal = useMemo(
    () => ({
      label: 'Not for me',
      run({ id }: Product) {
        const before = latest.current;
        setLingering((shown) => shown ?? before);
        dispatch(dismissProduct(id));
        notify({ message: "You won't see this again", undo: () => dispatch(undoDismiss(id)) });
      },
    }),
    [dispatch, notify],
  );
  return [lingering ?? matches, removal];
}

export function ItemMatches({ item, result, onCollect }: Props): ReactElement {
  const [matches, removal] = useDismissal(item.matches);
  const [showAll, setShowAll] = useState(false);
  if (matches.length === 0) {
    return <NoMatches item={item} failure={result.failure} onWiden={result.widen} onRetry={result.reload} />;
  }

  const shown = showAll ? matches : matches.slice(0, FIRST_SHOWN);
  return (
    <View style={styles.matches}>
      <View style={styles.grid}>
        {shown.map((match) => (
          <ProductCard key={match.id} product={match} removal={removal} onCollect={onCollect} />
        ))}
      </View>
      {shown.length < matches.length && (
        <Action
          kind="outline"
          label={`Show ${matches.length - shown.length} more`}
          onPress={() => setShowAll(true)}
        />
      )}
      {result.incomplete && (
        <View style={styles.note}>
          <Type variant="fine">{`${EMPTY_TITLES.unsearched}, so there may be more.`}</Type>
          <TextLink label="Try again" onPress={result.reload} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  matches: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.l },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
});
