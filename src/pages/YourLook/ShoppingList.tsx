import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { factsText } from '../../../core/productFacts';
import { PickPicture } from '../../components/look/PickPicture';
import { PieceAction } from '../../components/look/PieceAction';
import { CroppedPhoto } from '../../components/photo/CroppedPhoto';
import { Row } from '../../components/controls/Row';
import { Section } from '../../components/layout/Section';
import { Type } from '../../components/layout/Type';
import { useOpenProduct } from '../../components/products/useOpenProduct';
import { leftOutText, listsByShop } from '../../utils/format/look';
import { formatPrice } from '../../utils/format/money';
import type { Size } from '../../utils/format/photoLayout';
import type { ScanResult } from '../../utils/store/useScanResult';
import { PICTURE_SHAPE, space } from '../../utils/theme/scales';

const THUMB = { width: 48, height: 48 / PICTURE_SHAPE };

interface Props {
  result: ScanResult;
  uri: string | undefined;
  photo: Size;
}

/** The picks by shop, since each shop is one order, and then the pieces that are left out. */
export function ShoppingList({ result, uri, photo }: Props): ReactElement {
  const { look, items } = result;
  const open = useOpenProduct();
  const itemOf = (itemId: string) => items.find(({ id }) => id === itemId)!;
  return (
    <>
      {listsByShop(look).map(({ retailer, picks, total }) => (
        <Section key={retailer} title={`${retailer} · ${formatPrice(total)}`}>
          <View>
            {picks.map(({ itemId, match }) => (
              <Row
                key={itemId}
                testID="look-pick"
                role="link"
                leading={<PickPicture product={match} width={THUMB.width} />}
                title={formatPrice(match.displayPrice)}
                detail={[match.title, factsText(match)].filter(Boolean).join('\n')}
                onPress={() => open(match)}
                aside={<PieceAction item={itemOf(itemId)} result={result} />}
              />
            ))}
          </View>
        </Section>
      ))}
      {look.leftOut.length > 0 && (
        <Section title="Not in this look">
          {look.leftOut.map((out) => {
            const item = itemOf(out.itemId);
            return (
              <View key={item.id} testID="look-left-out" style={styles.leftOut}>
                <CroppedPhoto uri={uri} photo={photo} frame={THUMB} focus={item.box} />
                <View style={styles.words}>
                  <Type variant="strong">{item.name}</Type>
                  <Type variant="small" tone="quiet">
                    {leftOutText(out, item, result)}
                  </Type>
                </View>
                <PieceAction item={item} result={result} />
              </View>
            );
          })}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leftOut: { flexDirection: 'row', alignItems: 'center', gap: space.l, paddingVertical: space.xs },
  words: { flex: 1 },
});
