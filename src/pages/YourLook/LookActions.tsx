import { useNavigation } from '@react-navigation/native';
import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScanLook } from '../../../core/api/look';
import { COLLECTION_NAME_LENGTH } from '../../../core/limits';
import { Action } from '../../components/Action';
import { CollectionFormSheet } from '../../components/collections/CollectionFormSheet';
import { useNotice } from '../../components/Notices';
import { Overlay } from '../../components/Overlay';
import { shareText } from '../../utils/device/shareText';
import { lookAsText } from '../../utils/format/look';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectCollections, selectIsInCollection } from '../../utils/store/savedSelectors';
import { addToCollection } from '../../utils/store/thunks/collections';
import { space } from '../../utils/theme/scales';
import { useCompact } from '../../utils/theme/useCompact';

export function LookActions({
  scanId,
  name,
  look,
}: {
  scanId: string;
  name: string;
  look: ScanLook;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const notify = useNotice();
  const compact = useCompact();
  const [naming, setNaming] = useState(false);
  const products = look.picks.map(({ match }) => match);
  const refIds = [scanId, ...products.map(({ id }) => id)];
  const savedIn = useAppSelector((state) =>
    selectCollections(state).find(
      ({ id, entryCount }) =>
        entryCount === new Set(refIds).size &&
        refIds.every((refId) => selectIsInCollection(state, id, refId)),
    ),
  );

  const fill = (collectionId: string) => {
    dispatch(addToCollection(collectionId, { scanId }));
    // A collection shows its newest first.
    for (const product of [...products].reverse()) dispatch(addToCollection(collectionId, { product }));
    notify({ message: 'Saved to your collections' });
  };
  const share = () =>
    shareText(lookAsText(name, look)).then(
      (how) => how === 'copied' && notify({ message: 'Copied, ready to paste' }),
      () => notify({ message: "Couldn't share this look. Please try again." }),
    );

  return (
    <View style={styles.actions}>
      <Action kind="outline" icon={compact ? undefined : 'export-variant'} label="Share" onPress={share} />
      <View style={styles.main}>
        {savedIn ? (
          <Action
            label="Open collection"
            onPress={() => navigation.navigate('Collection', { collectionId: savedIn.id })}
          />
        ) : (
          <Action label="Save as a collection" onPress={() => setNaming(true)} />
        )}
      </View>
      {naming && (
        <Overlay>
          <CollectionFormSheet
            suggestedName={truncate(name, { length: COLLECTION_NAME_LENGTH, separator: ' ', omission: '' })}
            onSaved={fill}
            onClose={() => setNaming(false)}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: space.s }, main: { flex: 1 } });
