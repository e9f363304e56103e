import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Match } from '../../../core/api/products';
import { PictureAction } from '../../components/controls/IconAction';
import { PickPicture } from '../../components/look/PickPicture';
import { Picture } from '../../components/layout/Picture';
import { Tappable } from '../../components/controls/Tappable';
import { Type } from '../../components/layout/Type';
import { useOpenProduct } from '../../components/products/useOpenProduct';
import { formatPrice } from '../../utils/format/money';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectIsFavourite } from '../../utils/store/savedSelectors';
import { toggleFavourite } from '../../utils/store/thunks/products';
import type { ScanResult } from '../../utils/store/useScanResult';
import { space } from '../../utils/theme/scales';

const WIDTH = 96;
const MOST_SHOWN = 12;
const EMPTY_PLACES = 4;

function FirstMatch({ match }: { match: Match }): ReactElement {
  const dispatch = useAppDispatch();
  const open = useOpenProduct();
  const saved = useAppSelector((state) => selectIsFavourite(state, match.id));
  const price = formatPrice(match.displayPrice);
  return (
    <View testID="first-match">
      <Tappable
        role="link"
        aria-label={`${match.title}, ${price}, ${match.retailer}`}
        onPress={() => open(match)}
      >
        <PickPicture product={match} width={WIDTH} />
        <Type variant="strong">{price}</Type>
      </Tappable>
      <View style={styles.heart}>
        <PictureAction
          icon={saved ? 'heart' : 'heart-outline'}
          label={`${saved ? 'Unsave' : 'Save'} ${match.title}`}
          chosen={saved}
          onPress={() => dispatch(toggleFavourite(match))}
        />
      </View>
    </View>
  );
}

/** Lookalikes of the first guess, each item's best first. Its room is kept from the start, so that the photo stays put. */
export function FirstMatches({ result: { items, touch } }: { result: ScanResult }): ReactElement {
  const byRank = range(MOST_SHOWN).flatMap((rank) => items.flatMap(({ matches }) => matches[rank] ?? []));
  const shown = uniqBy(byRank, 'id').slice(0, MOST_SHOWN);
  return (
    <View aria-hidden={shown.length === 0}>
      <Type variant="label" tone="quiet">
        First lookalikes
      </Type>
      <ScrollView
        horizontal
        {...touch}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.row}
      >
        {shown.map((match) => (
          <FirstMatch key={match.id} match={match} />
        ))}
        {shown.length === 0 &&
          range(EMPTY_PLACES).map((place) => (
            <View key={place}>
              <Picture uri={undefined} width={WIDTH} />
              <Type variant="strong">{'\u00A0'}</Type>
            </View>
          ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter, marginTop: space.s },
  row: { gap: space.s, paddingHorizontal: space.gutter },
  heart: { position: 'absolute', top: 0, right: 0 },
});
