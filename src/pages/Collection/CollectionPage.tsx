import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CollectionFormSheet } from '../../components/collections/CollectionFormSheet';
import type { Collectable } from '../../components/collections/CollectSheet';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconAction } from '../../components/controls/IconAction';
import { Intro } from '../../components/layout/Intro';
import { MessageDialog } from '../../components/overlays/MessageDialog';
import type { PageProps } from '../../components/navigation/routes';
import { useNotice } from '../../components/feedback/Notices';
import { Overlay } from '../../components/overlays/Overlay';
import { Page } from '../../components/layout/Page';
import { ProductGrid } from '../../components/products/ProductGrid';
import { ScanRow } from '../../components/scans/ScanRow';
import { Section } from '../../components/layout/Section';
import { TopBar } from '../../components/layout/TopBar';
import { formatLookPrice } from '../../utils/format/look';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectCollection, selectCollectionContents } from '../../utils/store/savedSelectors';
import {
  addToCollection,
  deleteCollection,
  removeFromCollection,
} from '../../utils/store/thunks/collections';
import type { CollectionView, Product, SavedProduct } from '../../utils/store/types';
import { space } from '../../utils/theme/scales';

function productsTitle({ sum }: CollectionView, products: readonly SavedProduct[]): string {
  if (!sum) return 'Products';
  const allOnSale = products.every(({ available, outOfSize }) => available && !outOfSize);
  return `Products · ${formatLookPrice(sum)} ${allOnSale ? 'in all' : 'for those in stock'}`;
}

export function CollectionPage({ navigation, route }: PageProps<'Collection'>): ReactElement {
  const { collectionId } = route.params;
  const dispatch = useAppDispatch();
  const notify = useNotice();
  const collection = useAppSelector((state) => selectCollection(state, collectionId));
  const { products, scans } = useAppSelector((state) => selectCollectionContents(state, collectionId));
  const [overlay, setOverlay] = useState<'edit' | 'delete'>();
  const close = () => setOverlay(undefined);

  const remove = useCallback(
    (refId: string, entry: Collectable) => {
      dispatch(removeFromCollection(collectionId, refId));
      notify({
        message: 'Removed from this collection',
        undo: () => dispatch(addToCollection(collectionId, entry)),
      });
    },
    [collectionId, dispatch, notify],
  );
  const removal = useMemo(
    () => ({ label: 'Remove', run: (product: Product) => remove(product.id, { product }) }),
    [remove],
  );

  if (!collection) {
    return (
      <Page>
        <TopBar />
        <EmptyState icon="bookmark-off-outline" title="This collection was deleted" />
      </Page>
    );
  }

  const destroy = () => {
    navigation.goBack();
    dispatch(deleteCollection(collectionId));
  };

  return (
    <Page>
      <TopBar>
        <IconAction icon="pencil-outline" label="Rename collection" onPress={() => setOverlay('edit')} />
        <IconAction icon="trash-can-outline" label="Delete collection" onPress={() => setOverlay('delete')} />
      </TopBar>
      <ProductGrid
        products={products}
        removal={removal}
        ListHeaderComponent={
          <View style={styles.header}>
            <Intro title={collection.name} detail={collection.description} />
            {scans.length > 0 && (
              <Section title="Looks">
                <View>
                  {scans.map((scan) => (
                    <ScanRow
                      key={scan.id}
                      scan={scan}
                      aside={
                        <IconAction
                          icon="close"
                          label="Remove this look"
                          onPress={() => remove(scan.id, { scanId: scan.id })}
                        />
                      }
                    />
                  ))}
                </View>
              </Section>
            )}
            {products.length > 0 && <Section title={productsTitle(collection, products)} />}
          </View>
        }
        ListEmptyComponent={
          scans.length === 0 ? (
            <EmptyState
              icon="plus"
              title="Nothing here yet"
              detail="Tap + on a product, or the bookmark above a scan, to add it."
            />
          ) : undefined
        }
      />
      {overlay === 'edit' && (
        <Overlay>
          <CollectionFormSheet collection={collection} onClose={close} />
        </Overlay>
      )}
      {overlay === 'delete' && (
        <MessageDialog
          title={`Delete “${collection.name}”?`}
          message="The collection goes for good. Your favourites stay saved."
          action={{ kind: 'danger', label: 'Delete', onPress: destroy }}
          onClose={close}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.xl, paddingTop: space.s, paddingBottom: space.m } });
