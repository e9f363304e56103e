import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Action } from '../../components/controls/Action';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListFallback } from '../../components/feedback/ListFallback';
import { ProductGrid } from '../../components/products/ProductGrid';
import { useAppSelector, useTask } from '../../utils/store/hooks';
import { selectFavourites, selectSavedStatus } from '../../utils/store/savedSelectors';
import { refreshSaved } from '../../utils/store/thunks/sync';

export function FavouriteGrid(): ReactElement {
  const navigation = useNavigation();
  const favourites = useAppSelector(selectFavourites);
  const status = useAppSelector(selectSavedStatus);
  const refresh = useTask(refreshSaved);
  return (
    <ProductGrid
      products={favourites}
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
