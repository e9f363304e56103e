import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { space } from '../../utils/theme/scales';
import { useCollectSheet } from '../collections/useCollectSheet';
import { CommissionNotice } from './CommissionNotice';
import { ProductCard, type ShownProduct } from './ProductCard';

type Props = Pick<ComponentProps<typeof ProductCard>, 'removal'> &
  Pick<
    FlatListProps<ShownProduct>,
    'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshing' | 'onRefresh'
  > & {
    products: readonly ShownProduct[];
  };

const LINGER_MS = 500;

/** The list, except that a removed row keeps its place for a moment, so that nothing slides under the finger. */
function useLingering<Row>(rows: readonly Row[]): readonly Row[] {
  const [shown, setShown] = useState(rows);
  const shrank = rows.length < shown.length;
  if (!shrank && rows !== shown) setShown(rows);
  useEffect(() => {
    if (!shrank) return;
    const timer = setTimeout(() => setShown(rows), LINGER_MS);
    return () => clearTimeout(timer);
  }, [rows, shrank]);
  return shrank ? shown : rows;
}

/** Saved products, two to a row. Only the rows near the screen exist, so thousands open as fast as a few. */
export function ProductGrid({ products, removal, ...list }: Props): ReactElement {
  const { collect, sheet } = useCollectSheet();
  const shown = useLingering(products);
  return (
    <>
      <FlatList
        data={shown}
        renderItem={({ item }) => <ProductCard product={item} onCollect={collect} removal={removal} />}
        numColumns={2}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={7}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
        ListFooterComponent={shown.length > 0 ? <CommissionNotice /> : undefined}
        ListFooterComponentStyle={styles.foot}
        {...list}
      />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter },
  foot: { paddingBottom: space.l },
  row: { justifyContent: 'space-between' },
});
