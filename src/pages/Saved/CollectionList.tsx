import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Action } from '../../components/controls/Action';
import { Chevron } from '../../components/controls/Chevron';
import { CollectionCover } from '../../components/collections/CollectionCover';
import { CollectionFormSheet } from '../../components/collections/CollectionFormSheet';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListFallback } from '../../components/feedback/ListFallback';
import { Overlay } from '../../components/overlays/Overlay';
import { Row } from '../../components/controls/Row';
import { countOf } from '../../utils/format/labels';
import { formatLookPrice } from '../../utils/format/look';
import { useAppSelector, useTask } from '../../utils/store/hooks';
import { selectCollections, selectSavedStatus } from '../../utils/store/savedSelectors';
import { refreshSaved } from '../../utils/store/thunks/sync';
import { space } from '../../utils/theme/scales';

export function CollectionList(): ReactElement {
  const navigation = useNavigation();
  const collections = useAppSelector(selectCollections);
  const status = useAppSelector(selectSavedStatus);
  const refresh = useTask(refreshSaved);
  const [creating, setCreating] = useState(false);
  const create = { icon: 'plus', label: 'New collection', onPress: () => setCreating(true) } as const;
  return (
    <>
      <FlatList
        data={collections}
        renderItem={({ item }) => (
          <Row
            testID="collection-row"
            leading={<CollectionCover cover={item.cover} width={88} />}
            title={item.name}
            detail={countOf(item.entryCount, 'item') + (item.sum ? ` · ${formatLookPrice(item.sum)}` : '')}
            trailing={<Chevron />}
            onPress={() => navigation.navigate('Collection', { collectionId: item.id })}
          />
        )}
        refreshing={refresh.busy}
        onRefresh={() => refresh.run()}
        contentContainerStyle={styles.content}
        ListHeaderComponent={collections.length > 0 ? <Action kind="outline" {...create} /> : undefined}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <ListFallback status={status} subject="your collections" onRetry={() => refresh.run()}>
            <EmptyState
              icon="bookmark-outline"
              title="Create your first collection"
              detail="Gather finds and whole looks for a trip, a season or a mood."
            >
              <Action {...create} />
            </EmptyState>
          </ListFallback>
        }
      />
      {creating && (
        <Overlay>
          <CollectionFormSheet onClose={() => setCreating(false)} />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter },
  header: { marginBottom: space.xs },
});
