import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Action } from '../../components/controls/Action';
import { Sheet } from '../../components/overlays/Sheet';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Type } from '../../components/layout/Type';
import type { SavedLook } from '../../utils/store/savedLook';

interface Props {
  saved: SavedLook;
  onUpdate: (removedIds: string[]) => void;
  onSaveNew: () => void;
  onClose: () => void;
}

/** A collection may hold more than the look, so each product that would leave it is named first. */
export function UpdateLookSheet({ saved, onUpdate, onSaveNew, onClose }: Props): ReactElement {
  const [removed, setRemoved] = useState(saved.replaced);
  return (
    <Sheet
      title={`Update “${saved.name}”`}
      onClose={onClose}
      footer={
        <>
          <Action label="Update" onPress={() => onUpdate(removed)} />
          <Action kind="text" label="Save as a new collection" onPress={onSaveNew} />
        </>
      }
    >
      {saved.missing.map(({ id, title }) => (
        <Type key={id}>{`Adds “${title}”`}</Type>
      ))}
      <View>
        {saved.others.map(({ id, title }) => (
          <SwitchRow
            key={id}
            title={`Remove “${title}”`}
            value={removed.includes(id)}
            onChange={(remove) =>
              setRemoved(remove ? [...removed, id] : removed.filter((other) => other !== id))
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
