import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Similar, SimilarQuery } from '../../../core/api/products';
import { widenTo } from '../../../core/budget';
import { Action } from '../../components/controls/Action';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loading } from '../../components/feedback/Loading';
import { PickPicture } from '../../components/look/PickPicture';
import type { PageProps } from '../../components/navigation/routes';
import { Page } from '../../components/layout/Page';
import { ProductGrid } from '../../components/products/ProductGrid';
import { SearchTheWeb } from '../../components/products/SearchTheWeb';
import { TopBar } from '../../components/layout/TopBar';
import { Type } from '../../components/layout/Type';
import { EMPTY_TITLES } from '../../utils/format/look';
import { formatPrice } from '../../utils/format/money';
import { useAppSelector, useTask } from '../../utils/store/hooks';
import { selectProfile } from '../../utils/store/selectors';
import { findSimilar } from '../../utils/store/thunks/products';
import { space } from '../../utils/theme/scales';

/** What the shops have like a saved product that can no longer be bought. */
export function SimilarPage({ route }: PageProps<'Similar'>): ReactElement {
  const { product } = route.params;
  const profile = useAppSelector(selectProfile);
  const { run, busy, failure } = useTask(findSimilar);
  const [found, setFound] = useState<Similar>();
  const search = useCallback(
    (budget?: SimilarQuery) =>
      run({ productId: product.id, min: budget?.min, max: budget?.max }).then((outcome) =>
        setFound(outcome.ok ? outcome.value : undefined),
      ),
    [run, product.id],
  );
  useEffect(() => void search(), [search]);

  function whyEmpty(): ReactElement {
    if (failure && failure.code !== 'not_found') {
      return (
        <EmptyState icon="cloud-off-outline" title="Couldn't search" detail={failure.message}>
          <Action kind="outline" label="Try again" onPress={() => search()} />
        </EmptyState>
      );
    }
    if (busy || !profile || !(found ?? failure)) return <Loading label={EMPTY_TITLES.searching} />;
    const nearest = found?.nearestPrice;
    const budget = { min: profile.budgetMin, max: profile.budgetMax, currency: profile.currency };
    return nearest ? (
      <EmptyState title={EMPTY_TITLES.out_of_budget}>
        <Action
          label={`Widen budget to ${formatPrice(nearest)}`}
          onPress={() => search(widenTo(budget, nearest))}
        />
      </EmptyState>
    ) : (
      <EmptyState title="Nothing similar to show">
        <SearchTheWeb words={product.title} />
      </EmptyState>
    );
  }

  return (
    <Page>
      <TopBar title="Similar finds" />
      <ProductGrid
        products={found?.matches ?? NONE}
        ListHeaderComponent={
          <View style={styles.original}>
            <PickPicture product={product} width={64} />
            <View style={styles.words}>
              <Type variant="label" tone="quiet">
                In place of
              </Type>
              <Type variant="heading" numberOfLines={2}>
                {product.title}
              </Type>
            </View>
          </View>
        }
        ListEmptyComponent={whyEmpty()}
      />
    </Page>
  );
}

const NONE: Similar['matches'] = [];

const styles = StyleSheet.create({
  original: { flexDirection: 'row', alignItems: 'center', gap: space.l, paddingBottom: space.xl },
  words: { flex: 1, gap: space.xs },
});
