import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { countOf } from '../../utils/format/labels';
import { useAppDispatch, useAppSelector } from '../../utils/store/hooks';
import { selectCollections, selectIsInCollection } from '../../utils/store/savedSelectors';
import { addToCollection, removeFromCollection } from '../../utils/store/thunks/collections';
import type { CollectionView, Product } from '../../utils/store/types';
import { Action } from '../controls/Action';
import { ChoiceRow } from '../controls/ChoiceRow';
import { Sheet } from '../overlays/Sheet';
import { Type } from '../layout/Type';
import { CollectionCover } from './CollectionCover';
import { CollectionFormSheet } from './CollectionFormSheet';

export type Collectable = { product: Product } | { scanId: string };

/** Ticks the collections that a product or a scan belongs to. */
export function CollectSheet({
  target,
  onClose,
}: {
  target: Collectable;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const collections = useAppSelector(selectCollections);
  const [creating, setCreating] = useState(false);

  if (creating) {
    return (
      <CollectionFormSheet
        onSaved={(id) => dispatch(addToCollection(id, target))}
        onClose={() => setCreating(false)}
      />
    );
  }
  return (
    <Sheet
      title="Add to a collection"
      onClose={onClose}
      footer={
        <>
          <Action kind="outline" icon="plus" label="New collection" onPress={() => setCreating(true)} />
          {collections.length > 0 && <Action label="Done" onPress={onClose} />}
        </>
      }
    >
      <View>
        {collections.map((collection) => (
          <Membership key={collection.id} collection={collection} target={target} />
        ))}
        {collections.length === 0 && (
          <Type tone="quiet">Collections keep finds and looks together, for a trip, a season or a mood.</Type>
        )}
      </View>
    </Sheet>
  );
}

function Membership({
  collection,
  target,
}: {
  collection: CollectionView;
  target: Collectable;
}): ReactElement {
  const dispatch = useAppDispatch();
  const refId = 'product' in target ? target.product.id : target.scanId;
  const added = useAppSelector((state) => selectIsInCollection(state, collection.id, refId));
  return (
    <ChoiceRow
      role="checkbox"
      checked={added}
      leading={<CollectionCover cover={collection.cover} width={40} />}
      title={collection.name}
      detail={countOf(collection.entryCount, 'item')}
      onPress={() =>
        dispatch(added ? removeFromCollection(collection.id, refId) : addToCollection(collection.id, target))
      }
    />
  );
}
