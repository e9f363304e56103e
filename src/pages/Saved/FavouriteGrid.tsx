import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Action } from '../../components/Action';
import { EmptyState } from '../../components/EmptyState';
import { ListFallback } from '../../components/ListFallback';
import { useNotice } from '../../components/Notices';
import { ProductGrid } from '../../components/ProductGrid';
import { useAppDispatch, useAppSelector, useTask } from '../../utils/store/hooks';
import { selectFavourites, selectSavedStatus } from '../../utils/store/savedSelectors';
import { addFavourite } from '../../utils/store/thunks/products';
import { refreshSaved } from '../../utils/store/thunks/sync';
import type { Product } from '../../utils/store/types';

export function FavouriteGrid(): ReactElement {
  const navigation = useNavigation();
  const favourites = useAppSelector(selectFavourites);
  const status = useAppSelector(selectSavedStatus);
  const refresh = useTask(refreshSaved);
  const dispatch = useAppDispatch();
  const notify = useNotice();
  const offerUndo = useCallback(
    (product: Product) =>
      notify({ message: 'Removed from Favourites', undo: () => dispatch(addFavourite(product)) }),
    [dispatch, notify],
  );
  return (
    <ProductGrid
      products={favourites}
      onUnsave={offerUndo}
      refreshing={refresh.busy}
      onRefresh={() => refresh.run()}
      ListEmptyComponent={
        <ListFallback status={status} subject="your favourites" onRetry={() => refresh.run()}>
          <EmptyState
            icon="heart-outline"
            title="Tap the heart to save a find"
            detail="Your favourites stay here, even offline."
          >
            <Action
              kind="outline"
              label="Scan an outfit"
              onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
            />
          </EmptyState>
        </ListFallback>
      }
    />
  );
}
