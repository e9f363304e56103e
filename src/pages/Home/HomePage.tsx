import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListFallback } from '../../components/feedback/ListFallback';
import { Page } from '../../components/layout/Page';
import { ScanRow } from '../../components/scans/ScanRow';
import { Section } from '../../components/layout/Section';
import { Type } from '../../components/layout/Type';
import { useAppDispatch, useAppSelector, useTask } from '../../utils/store/hooks';
import {
  selectHasMoreScans,
  selectNextShare,
  selectPrompt,
  selectRecentScans,
  selectScansStatus,
} from '../../utils/store/selectors';
import { loadMoreScans, refreshScans } from '../../utils/store/thunks/scans';
import { space } from '../../utils/theme/scales';
import { ScanActions } from './ScanActions';

/** A share that another share or the paywall pushed aside shows again once the shopper is back here. */
function useWaitingShare(): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const share = useAppSelector((state) => (focused && !selectPrompt(state) ? selectNextShare(state) : null));
  useEffect(() => {
    if (share) navigation.navigate('ShareIntake', { share });
  }, [share, navigation]);
}

export function HomePage(): ReactElement {
  useWaitingShare();
  const dispatch = useAppDispatch();
  const scans = useAppSelector(selectRecentScans);
  const status = useAppSelector(selectScansStatus);
  const hasMore = useAppSelector(selectHasMoreScans);
  const refresh = useTask(refreshScans);
  return (
    <Page inTab>
      <FlatList
        data={scans}
        renderItem={({ item }) => <ScanRow scan={item} />}
        initialNumToRender={6}
        windowSize={7}
        refreshing={refresh.busy}
        onRefresh={() => refresh.run()}
        onEndReached={() => hasMore && dispatch(loadMoreScans())}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <Type role="heading" variant="display">
              Find the look
            </Type>
            <ScanActions />
            {scans.length > 0 && (
              <View style={styles.recent}>
                <Section title="Recent scans" />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          <ListFallback status={status} subject="your scans" onRetry={() => refresh.run()}>
            <EmptyState
              icon="tshirt-crew-outline"
              title="Share a post or snap an outfit to start"
              detail="In Instagram, TikTok or Pinterest, tap Share on a post and choose this app."
            />
          </ListFallback>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.gutter },
  header: { gap: space.gutter },
  recent: { marginTop: space.m },
});
