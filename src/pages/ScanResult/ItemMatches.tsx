import { useEffect, useMemo, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Match } from '../../../core/api/products';
import { Action } from '../../components/Action';
import { useItemChoice } from '../../components/look/useItemChoice';
import { useNotice } from '../../components/Notices';
import { ProductCard } from '../../components/ProductCard';
import { TextLink } from '../../components/TextLink';
import { Type } from '../../components/Type';
import { EMPTY_TITLES } from '../../utils/format/look';
import { useAppDispatch } from '../../utils/store/hooks';
import { dismissProduct } from '../../utils/store/thunks/products';
import type { Product } from '../../utils/store/types';
import type { ResultItem, ScanResult } from '../../utils/store/useScanResult';
import { space } from '../../utils/theme/scales';
import { NoMatches } from './NoMatches';
import { PickRow } from './PickRow';

interface Props extends Pick<ComponentProps<typeof ProductCard>, 'onCollect'> {
  item: ResultItem;
  result: ScanResult;
}

/** All twenty would push the next item five screens away. */
const FIRST_SHOWN = 6;
const LINGER_MS = 500;

/** "Not for me". The cards keep their places for a moment, so that nothing slides under the finger. */
function useDismissal(
  matches: Match[],
  fixed: Match | undefined,
  chooseForItem: ReturnType<typeof useItemChoice>,
): [Match[], ComponentProps<typeof ProductCard>['removal']] {
  const dispatch = useAppDispatch();
  const notify = useNotice();
  const latest = useRef({ matches, fixed });
  useEffect(() => void (latest.current = { matches, fixed }), [matches, fixed]);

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
        const { matches: before, fixed: pick } = latest.current;
        setLingering((shown) => shown ?? before);
        const match = before.find((card) => card.id === id);
        if (!match) return;
        const showAgain = dispatch(dismissProduct(match));
        // Left fixed, it would be named as no longer available.
        const wasPicked = pick && pick.styleId === match.styleId;
        if (wasPicked) chooseForItem('best');
        const undo = () => {
          showAgain();
          if (wasPicked) chooseForItem(pick);
        };
        notify({ message: "You won't see this again", undo });
      },
    }),
    [dispatch, notify, chooseForItem],
  );
  return [lingering ?? matches, removal];
}

export function ItemMatches({ item, result, onCollect }: Props): ReactElement {
  const [showAll, setShowAll] = useState(false);
  const chooseForItem = useItemChoice(result.scanId, item.id);
  const pick = result.look.picks.find(({ itemId }) => itemId === item.id);
  const fixed = pick?.fixed ? pick.match : undefined;
  const [matches, removal] = useDismissal(item.matches, fixed, chooseForItem);
  const pickRow = <PickRow item={item} result={result} />;
  if (matches.length === 0) {
    return (
      <>
        {(pick || result.skips.includes(item.id)) && pickRow}
        <NoMatches item={item} result={result} />
      </>
    );
  }

  const shown = showAll ? matches : matches.slice(0, FIRST_SHOWN);
  const whole = result.limit !== null;
  return (
    <View style={styles.matches}>
      {whole && pickRow}
      <View style={styles.grid}>
        {shown.map((match) => (
          <ProductCard
            key={match.id}
            product={match}
            removal={removal}
            onCollect={onCollect}
            inLook={match.id === pick?.match.id ? (pick.fixed ? 'fixed' : 'fitted') : undefined}
            onChoose={chooseForItem as ComponentProps<typeof ProductCard>['onChoose']}
          />
        ))}
      </View>
      {/* Under the cards here, so that the first prices show without scrolling. */}
      {!whole && pickRow}
      {shown.length < matches.length && (
        <Action
          kind="outline"
          label={`Show ${matches.length - shown.length} more`}
          onPress={() => setShowAll(true)}
        />
      )}
      {result.preview && result.failure && (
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
