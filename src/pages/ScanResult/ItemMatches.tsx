import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Match } from '../../../core/api/products';
import { Action } from '../../components/controls/Action';
import { CommissionNotice } from '../../components/products/CommissionNotice';
import { CutChips } from '../../components/corrections/CutChips';
import { Overlay } from '../../components/overlays/Overlay';
import { ProductCard } from '../../components/products/ProductCard';
import { TextLink } from '../../components/controls/TextLink';
import { Type } from '../../components/layout/Type';
import { EMPTY_TITLES, MORE_SHOPS_TITLES } from '../../utils/format/look';
import type { ResultItem, ScanResult } from '../../utils/store/useScanResult';
import { space, TOUCH } from '../../utils/theme/scales';
import { CompareSheet } from './compare/CompareSheet';
import { NoMatches } from './NoMatches';
import { PickRow } from './PickRow';

interface Props extends Pick<ComponentProps<typeof ProductCard<Match>>, 'onCollect'> {
  item: ResultItem;
  result: ScanResult;
}

/** All twenty would push the next item five screens away. */
const FIRST_SHOWN = 6;

/** Why there may be more than the cards show. */
function Unsearched({ item: { id, moreShops }, result }: Omit<Props, 'onCollect'>): ReactElement | null {
  const line = (text: string, link?: ReactElement | false) => (
    <View style={styles.note}>
      <Type variant="fine">{text}</Type>
      {link}
    </View>
  );
  if (result.preview && result.failure)
    return line(
      `${EMPTY_TITLES.unsearched}, so there may be more.`,
      <TextLink label="Try again" onPress={result.reload} />,
    );
  if (!moreShops) return null;
  const label = moreShops === 'unasked' ? 'Search more shops' : moreShops === 'unreachable' && 'Try again';
  return line(
    MORE_SHOPS_TITLES[moreShops],
    label && <TextLink strong label={label} onPress={() => result.searchMoreShops(id)} />,
  );
}

/** The open item: its chips, its cards and its part in the look. */
export function ItemMatches({ item, result, onCollect }: Props): ReactElement {
  const { id, category, kind, colour, cut, matches } = item;
  const [showAll, setShowAll] = useState(false);
  const [compared, setCompared] = useState<Match>();

  // The outside search turns to the item that the shopper has opened.
  const lookUp = useEffectEvent(() => {
    if (item.moreShops === 'unasked' || item.moreShops === 'searching') result.searchMoreShops(id);
  });
  useEffect(() => lookUp(), []);

  const pick = result.look.picks.find(({ itemId }) => itemId === id);
  const pickRow = <PickRow item={item} result={result} onCompare={setCompared} />;
  const shown = showAll ? matches : matches.slice(0, FIRST_SHOWN);
  return (
    <View style={styles.matches}>
      <CutChips scanId={result.scanId} itemId={id} {...{ category, kind, colour, cut }} />
      {matches.length === 0 ? (
        <>
          {(pick || result.skips.includes(id)) && pickRow}
          <NoMatches item={item} result={result} />
          {item.empty !== 'more_shops' && !result.preview && <Unsearched item={item} result={result} />}
        </>
      ) : (
        <>
          <View style={styles.grid}>
            {shown.map((match) => (
              <ProductCard
                key={match.id}
                product={match}
                onCollect={onCollect}
                inLook={match.id === pick?.match.id}
                onCompare={setCompared}
              />
            ))}
          </View>
          {shown.length < matches.length && (
            <Action
              kind="outline"
              label={`Show ${matches.length - shown.length} more`}
              onPress={() => setShowAll(true)}
            />
          )}
          <Unsearched item={item} result={result} />
          {pickRow}
          <CommissionNotice />
        </>
      )}
      {compared && (
        <Overlay>
          <CompareSheet item={item} result={result} first={compared} onClose={() => setCompared(undefined)} />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  matches: { gap: space.xs, marginTop: -space.xs, paddingBottom: space.l },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  note: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.s,
  },
});
