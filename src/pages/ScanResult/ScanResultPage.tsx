import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Action } from '../../components/controls/Action';
import { useCollectSheet } from '../../components/collections/useCollectSheet';
import { CorrectionSheet } from '../../components/corrections/CorrectionSheet';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconAction } from '../../components/controls/IconAction';
import { Loading } from '../../components/feedback/Loading';
import { LookNotes } from '../../components/look/LookNotes';
import { SmallPrint } from '../../components/look/SmallPrint';
import type { PageProps } from '../../components/navigation/routes';
import { Overlay } from '../../components/overlays/Overlay';
import { Page } from '../../components/layout/Page';
import { TopBar } from '../../components/layout/TopBar';
import { leftOutText } from '../../utils/format/look';
import { useScanPhoto } from '../../utils/store/pictureHooks';
import { useScanResult } from '../../utils/store/useScanResult';
import { space } from '../../utils/theme/scales';
import { AlsoInPhoto } from './AlsoInPhoto';
import { FilterBar } from './FilterBar';
import { ItemHeader } from './ItemHeader';
import { ItemMatches } from './ItemMatches';
import { isAboutOriginal, LookHeader } from './LookHeader';
import { NoOutfit } from './NoOutfit';
import { SizesPrompt } from './SizesPrompt';
import { useOpenItem } from './useOpenItem';
import { WhichPiece } from './WhichPiece';

export function ScanResultPage({ route, navigation }: PageProps<'ScanResult'>): ReactElement {
  const { scanId } = route.params;
  const result = useScanResult(scanId);
  const { scan, items, look, failure } = result;
  const uri = useScanPhoto(scanId);
  const { collect, sheet } = useCollectSheet();
  const { openId, firstId, open, toggle, viewport, scroller, placeOf } = useOpenItem(
    result,
    route.params.open,
  );
  const [editingId, setEditingId] = useState<string>();
  const editing = items.find(({ id }) => id === editingId);
  const openPhoto = (reboxId?: string) => navigation.navigate('Photo', { scanId, reboxId });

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
      <TopBar title={isAboutOriginal(result) ? 'Find it for less' : 'Shop the look'}>
        <IconAction
          icon="bookmark-plus-outline"
          label="Add scan to a collection"
          onPress={() => collect({ scanId })}
        />
      </TopBar>
      <ScrollView {...scroller} {...result.touch} contentContainerStyle={styles.content}>
        <LookHeader
          uri={uri}
          photo={photo}
          result={result}
          viewport={viewport}
          openId={openId}
          onOpen={open}
        />
        <LookNotes result={result} />
        {result.original?.inDoubt && <WhichPiece result={result} uri={uri} photo={photo} onAnswered={open} />}
        {items.map((item, position) => {
          const out = look.leftOut.find(({ itemId }) => itemId === item.id);
          return (
            <View key={item.id} testID="item-section" onLayout={placeOf(item.id)}>
              {position === 1 && items[0]!.id === result.original?.itemId && (
                <AlsoInPhoto
                  result={result}
                  uri={uri}
                  photo={photo}
                  width={viewport.width - 2 * space.gutter}
                  onAnswered={open}
                />
              )}
              <ItemHeader
                item={item}
                uri={uri}
                photo={photo}
                price={look.picks.find(({ itemId }) => itemId === item.id)?.match.displayPrice}
                leftOut={out && leftOutText(out, item, result)}
                open={item.id === openId}
                onToggle={toggle}
                onEdit={setEditingId}
              />
              {item.id === openId && <ItemMatches item={item} result={result} onCollect={collect} />}
              {/* Not above the cards, where it would push their prices off the first screen. */}
              {item.id === firstId && <SizesPrompt />}
            </View>
          );
        })}
        <View style={styles.foot}>
          <Action kind="outline" icon="gesture-tap" label="Missed something?" onPress={() => openPhoto()} />
          <SmallPrint />
        </View>
      </ScrollView>
      <FilterBar result={result} />
      {sheet}
      {editing && (
        <Overlay>
          <CorrectionSheet
            scanId={scanId}
            item={editing}
            onRebox={() => openPhoto(editing.id)}
            onClose={() => setEditingId(undefined)}
          />
        </Overlay>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter },
  foot: { gap: space.l, marginTop: space.m },
});
