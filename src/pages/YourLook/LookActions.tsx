import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScanLook } from '../../../core/api/look';
import { COLLECTION_NAME_LENGTH } from '../../../core/limits';
import { Action, type ActionProps } from '../../components/controls/Action';
import { CollectionFormSheet } from '../../components/collections/CollectionFormSheet';
import { useNotice } from '../../components/feedback/Notices';
import { Overlay } from '../../components/overlays/Overlay';
import { shareText } from '../../utils/device/shareText';
import { lookAsText } from '../../utils/format/look';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectSavedLook, type SavedLook } from '../../utils/store/savedLook';
import { addToCollection, removeFromCollection } from '../../utils/store/thunks/collections';
import type { Product } from '../../utils/store/types';
import { space } from '../../utils/theme/scales';
import { useCompact } from '../../utils/theme/useCompact';
import { UpdateLookSheet } from './UpdateLookSheet';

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
  const [sheet, setSheet] = useState<'new' | 'update'>();
  const close = () => setSheet(undefined);
  const products = look.picks.map(({ match }) => match);
  const saved = useAppSelector((state) => selectSavedLook(state, scanId, products), isEqual);

  function add(collectionId: string, added: Product[]): void {
    // A collection shows its newest first.
    for (const product of [...added].reverse()) dispatch(addToCollection(collectionId, { product }));
  }
  function fill(collectionId: string): void {
    dispatch(addToCollection(collectionId, { scanId }));
    add(collectionId, products);
    notify({ message: 'Saved to your collections' });
  }
  function update({ id, missing }: SavedLook, removedIds: string[]): void {
    for (const productId of removedIds) dispatch(removeFromCollection(id, productId));
    add(id, missing);
    close();
    notify({ message: 'Collection updated' });
  }
  function mainAction(): ActionProps {
    if (!saved) return { label: 'Save as a collection', onPress: () => setSheet('new') };
    if (saved.missing.length + saved.replaced.length > 0)
      return { label: 'Update collection', onPress: () => setSheet('update') };
    return {
      label: 'Open collection',
      onPress: () => navigation.navigate('Collection', { collectionId: saved.id }),
    };
  }
  const share = () =>
    shareText(lookAsText(name, look)).then(
      (how) => how === 'copied' && notify({ message: 'Copied, ready to paste' }),
      () => notify({ message: "Couldn't share this look. Please try again." }),
    );

  return (
    <View style={styles.actions}>
      <Action kind="outline" icon={compact ? undefined : 'export-variant'} label="Share" onPress={share} />
      <View style={styles.main}>
        <Action {...mainAction()} />
      </View>
      {sheet === 'update' && saved && (
        <Overlay>
          <UpdateLookSheet
            saved={saved}
            onUpdate={(removedIds) => update(saved, removedIds)}
            onSaveNew={() => setSheet('new')}
            onClose={close}
          />
        </Overlay>
      )}
      {sheet === 'new' && (
        <Overlay>
          <CollectionFormSheet
            suggestedName={truncate(name, { length: COLLECTION_NAME_LENGTH, separator: ' ', omission: '' })}
            onSaved={fill}
            onClose={close}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: space.s }, main: { flex: 1 } });
