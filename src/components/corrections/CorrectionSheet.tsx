import upperFirst from 'lodash/upperFirst';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Correction } from '../../../core/api/pointing';
import type { Item } from '../../../core/api/scans';
import { KINDS } from '../../../core/kinds';
import { CATEGORIES } from '../../../core/taxonomy';
import type { ScanChange } from '../../utils/store/thunks/pointing';
import { space } from '../../utils/theme/scales';
import { Action } from '../controls/Action';
import { ErrorText } from '../feedback/ErrorText';
import { useScanChange } from '../look/useScanChange';
import { Pill } from '../controls/Pill';
import { Section } from '../layout/Section';
import { Sheet } from '../overlays/Sheet';
import { TextLink } from '../controls/TextLink';
import { ColourSwatches } from './ColourSwatches';

interface Props {
  scanId: string;
  item: Pick<Item, 'id' | 'category' | 'kind' | 'colour' | 'description'>;
  onRebox: () => void;
  onClose: () => void;
}

/** Gives an item another colour or kind, or removes it. Render it inside an Overlay. */
export function CorrectionSheet({ scanId, item, onRebox, onClose }: Props): ReactElement {
  const task = useScanChange(scanId);
  const [correction, setCorrection] = useState<Correction>({});
  const [everyKind, setEveryKind] = useState(false);
  const { colour = item.colour, kind = item.kind } = correction;

  async function apply(change: ScanChange): Promise<void> {
    if ((await task.run(change)).ok) onClose();
  }
  const changed = colour !== item.colour || kind !== item.kind;
  const save = () => (changed ? apply({ itemId: item.id, correction }) : onClose());
  const remove = () => task.busy || apply({ itemId: item.id, remove: true });
  function rebox(): void {
    if (task.busy) return;
    onClose();
    onRebox();
  }

  const categories = everyKind ? CATEGORIES : [item.category];
  return (
    <Sheet
      title={upperFirst(item.description)}
      busy={task.busy}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={task.failure?.message} />
          <Action label="Find lookalikes" busy={task.busy} onPress={save} />
        </>
      }
    >
      <View style={styles.row}>
        <Pill icon="crop-free" label="Box it anew" onPress={rebox} />
        <Pill icon="trash-can-outline" label="Remove item" onPress={remove} />
      </View>
      <Section title={`The same, in ${colour}`}>
        <ColourSwatches
          value={colour}
          onChange={(chosen) => setCorrection({ ...correction, colour: chosen })}
        />
      </Section>
      {categories.map((category) => (
        <Section key={category} title={everyKind ? category : 'Kind'}>
          <View style={styles.row}>
            {KINDS[category].map((each) => (
              <Pill
                key={each}
                label={upperFirst(each)}
                selected={each === kind}
                onPress={() => setCorrection({ ...correction, kind: each })}
              />
            ))}
            {!everyKind && <TextLink label="Something else" onPress={() => setEveryKind(true)} />}
          </View>
        </Section>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } });
