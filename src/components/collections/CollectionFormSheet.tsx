import { useState, type ReactElement } from 'react';
import { useTask } from '../../utils/store/hooks';
import type { CollectionView } from '../../utils/store/types';
import { saveCollection } from '../../utils/store/thunks/collections';
import { Action } from '../controls/Action';
import { Field } from '../controls/Field';
import { Sheet } from '../overlays/Sheet';

interface Props {
  /** The collection to edit; without one, a new one is made. */
  collection?: CollectionView;
  suggestedName?: string;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function CollectionFormSheet({
  collection,
  suggestedName = '',
  onSaved,
  onClose,
}: Props): ReactElement {
  const before = { name: collection?.name ?? suggestedName, description: collection?.description ?? '' };
  const [form, setForm] = useState(before);
  const { run, busy, failure, reset } = useTask(saveCollection);
  const aboutDescription = failure?.code === 'invalid_description';

  const edit = (change: Partial<typeof form>) => {
    setForm({ ...form, ...change });
    reset();
  };
  const save = async () => {
    const result = await run({ id: collection?.id, ...form });
    if (!result.ok) return;
    onSaved?.(result.value);
    onClose();
  };

  return (
    <Sheet
      title={collection ? 'Edit collection' : 'New collection'}
      unsaved={form.name !== before.name || form.description !== before.description}
      onClose={onClose}
      footer={<Action label={collection ? 'Save' : 'Create'} busy={busy} onPress={save} />}
    >
      <Field
        label="Name"
        autoFocus
        returnKeyType="done"
        value={form.name}
        error={aboutDescription ? undefined : failure?.message}
        onChangeText={(name) => edit({ name })}
        onSubmitEditing={save}
      />
      <Field
        label="Description (optional)"
        multiline
        value={form.description}
        error={aboutDescription ? failure.message : undefined}
        onChangeText={(description) => edit({ description })}
      />
    </Sheet>
  );
}
