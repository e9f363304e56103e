import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { priceOfLook } from '../../../core/look';
import { CommissionNotice } from '../../components/products/CommissionNotice';
import { Loading } from '../../components/feedback/Loading';
import { BigPrice } from '../../components/look/BigPrice';
import { LookNotes } from '../../components/look/LookNotes';
import { SmallPrint } from '../../components/look/SmallPrint';
import type { PageProps } from '../../components/navigation/routes';
import { Note } from '../../components/feedback/Note';
import { Page } from '../../components/layout/Page';
import { TopBar } from '../../components/layout/TopBar';
import { Type } from '../../components/layout/Type';
import { countOf } from '../../utils/format/labels';
import { listsByShop, overText } from '../../utils/format/look';
import { formatAmount } from '../../utils/format/money';
import { useScanPhoto } from '../../utils/store/pictureHooks';
import { useScanResult, type ScanResult } from '../../utils/store/useScanResult';
import { space } from '../../utils/theme/scales';
import { LookActions } from './LookActions';
import { ShoppingList } from './ShoppingList';
import { SizesToCheck } from './SizesToCheck';
import { Spread } from './Spread';

const WIDEST_SPREAD = 480;

function captionOf({ look }: ScanResult): string {
  const total = look.limit !== null && formatAmount(look.limit, look.currency);
  if (look.picks.length === 0) return total ? `Nothing is picked for ${total}` : 'Nothing is picked';
  const pieces = `${countOf(look.picks.length, 'piece')} from ${countOf(listsByShop(look).length, 'shop')}`;
  return total ? `of ${total} · ${pieces}` : pieces;
}

export function YourLookPage({ route }: PageProps<'YourLook'>): ReactElement {
  const { scanId } = route.params;
  const result = useScanResult(scanId);
  const uri = useScanPhoto(scanId);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const width = Math.min(pageWidth - 2 * space.gutter, WIDEST_SPREAD);
  const { scan, items, look, failure } = result;
  const name = scan?.name ?? 'My look';
  const [hasPicks, over] = [look.picks.length > 0, overText(look)];

  return (
    <Page footer={hasPicks && <LookActions scanId={scanId} name={name} look={look} />}>
      <TopBar title="Your look" />
      {scan?.photo && items.length > 0 ? (
        <ScrollView
          {...result.touch}
          onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
          contentContainerStyle={styles.content}
        >
          <View>
            <Spread uri={uri} photo={scan.photo} items={items} picks={look.picks} width={width} />
            <View style={styles.price}>
              {hasPicks && <BigPrice price={priceOfLook(look)} variant="display" width={width} />}
              <Type variant="small" tone="quiet">
                {captionOf(result)}
              </Type>
            </View>
            <Type role="heading" aria-level={2} variant="heading" style={styles.name}>
              {name}
            </Type>
            {over && <Note text={`${over} the total.`} />}
            {failure && (
              <Note text="Fitted from the matches on this phone. Prices and stock may have changed." />
            )}
            <LookNotes result={result} />
            <SizesToCheck look={look} />
          </View>
          <ShoppingList result={result} uri={uri} photo={scan.photo} />
          <CommissionNotice />
          <SmallPrint />
        </ScrollView>
      ) : (
        <Loading label="Loading the look" />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.l, paddingHorizontal: space.gutter },
  name: { marginBottom: space.s },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.s,
    marginTop: space.m,
  },
});
