import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Action } from '../../components/Action';
import { useCollectSheet } from '../../components/collections/useCollectSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconAction } from '../../components/IconAction';
import { Loading } from '../../components/Loading';
import type { PageProps } from '../../components/navigation/routes';
import { useNotice } from '../../components/Notices';
import { Page } from '../../components/Page';
import { TopBar } from '../../components/TopBar';
import { Type } from '../../components/Type';
import { useAppDispatch } from '../../utils/store/hooks';
import { useScanPhoto } from '../../utils/store/pictureHooks';
import { dismissProduct, undoDismiss } from '../../utils/store/thunks/products';
import type { Product } from '../../utils/store/types';
import { useScanResult } from '../../utils/store/useScanResult';
import { space } from '../../utils/theme/scales';
import { FilterBar } from './FilterBar';
import { ItemHeader } from './ItemHeader';
import { ItemMatches } from './ItemMatches';
import { LookHeader } from './LookHeader';
import { NoOutfit } from './NoOutfit';
import { useOpenItem } from './useOpenItem';

export function ScanResultPage({ route }: PageProps<'ScanResult'>): ReactElement {
  const { scanId } = route.params;
  const dispatch = useAppDispatch();
  const notify = useNotice();
  const result = useScanResult(scanId);
  const { scan, items, failure } = result;
  const uri = useScanPhoto(scanId);
  const { collect, sheet } = useCollectSheet();
  const { openId, open, toggle, viewport, scroller, placeOf } = useOpenItem(items[0]?.id);

  const removal = useMemo(
    () => ({
      label: 'Not for me',
      run({ id }: Product) {
        dispatch(dismissProduct(id));
        notify({ message: "You won't see this again", undo: () => dispatch(undoDismiss(id)) });
      },
    }),
    [dispatch, notify],
  );
  // The page renders on every move of the slider.
  const topBar = useMemo(
    () => (
      <TopBar title="Shop the look">
        <IconAction
          icon="bookmark-plus-outline"
          label="Add scan to a collection"
          onPress={() => collect({ scanId })}
        />
      </TopBar>
    ),
    [collect, scanId],
  );

  if (scan?.status === 'done' && scan.itemCount === 0) return <NoOutfit scan={scan} />;
  if (!scan?.photo || items.length === 0) {
    return (
      <Page>
        <TopBar />
        {failure ? (
          <EmptyState icon="cloud-off-outline" title="Couldn't open this scan" detail={failure.message}>
            <Action kind="outline" label="Try again" onPress={result.reload} />
          </EmptyState>
        ) : (
          <Loading label="Loading the scan" />
        )}
      </Page>
    );
  }

  const { photo } = scan;
  return (
    <Page>
      {topBar}
      <ScrollView {...scroller} contentContainerStyle={styles.content}>
        <LookHeader
          uri={uri}
          photo={photo}
          items={items}
          total={result.total}
          viewport={viewport}
          openId={openId}
          onOpen={open}
        />
        {items.map((item) => (
          <View key={item.id} testID="item-section" onLayout={placeOf(item.id)}>
            <ItemHeader item={item} uri={uri} photo={photo} open={item.id === openId} onToggle={toggle} />
            {item.id === openId && (
              <ItemMatches
                item={item}
                failure={failure}
                removal={removal}
                onCollect={collect}
                onWiden={result.widen}
                onRetry={result.reload}
              />
            )}
          </View>
        ))}
        <Type variant="fine" tone="quiet" style={styles.smallPrint}>
          We may earn a commission when you buy through these links. Prices marked ≈ are converted from
          another currency.
        </Type>
      </ScrollView>
      <FilterBar
        budget={result.budget}
        slider={result.slider}
        style={result.style}
        onMax={result.setMax}
        onStyle={result.setStyle}
      />
      {sheet}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter },
  smallPrint: { paddingVertical: space.xl },
});
