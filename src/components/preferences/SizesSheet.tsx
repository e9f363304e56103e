import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SIZE_CHOICES,
  SIZED_CATEGORIES,
  sizeLabel,
  type Size,
  type SizedCategory,
  type SizeSystem,
} from '../../../core/sizes';
import { CATEGORY_LABELS } from '../../utils/format/labels';
import { useAppSelector } from '../../utils/store/hooks';
import { selectProfile } from '../../utils/store/selectors';
import { space, TOUCH } from '../../utils/theme/scales';
import { usePalette } from '../../utils/theme/themedStyles';
import { Pill } from '../controls/Pill';
import { Tappable } from '../controls/Tappable';
import { Type } from '../layout/Type';
import { ProfileFormSheet } from './ProfileFormSheet';
import { ValueRow } from './ValueRow';

const SYSTEM_LABELS: Record<SizeSystem, string> = {
  letters: 'S/M/L',
  US: 'US',
  UK: 'UK',
  EU: 'EU',
  waist: 'Waist',
};

export function SizesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const saved = useAppSelector(selectProfile)?.sizes ?? {};
  const [sizes, setSizes] = useState(saved);
  const [open, setOpen] = useState<SizedCategory>();
  return (
    <ProfileFormSheet
      title="Your sizes"
      unsaved={!isEqual(sizes, saved)}
      read={() => ({ sizes })}
      onClose={onClose}
    >
      <Type variant="small" tone="quiet">
        You see what is in stock in your size, at that size's price. Where a shop uses another system, the
        card says “Check size”.
      </Type>
      <View>
        {SIZED_CATEGORIES.map((category) => (
          <View key={category}>
            <ValueRow
              title={CATEGORY_LABELS[category]}
              value={sizes[category] ? sizeLabel(sizes[category]) : 'Any'}
              open={category === open}
              onPress={() => setOpen(category === open ? undefined : category)}
            />
            {category === open && (
              <SizeChips
                category={category}
                size={sizes[category]}
                onChange={(size) => setSizes(size ? { ...sizes, [category]: size } : omit(sizes, category))}
              />
            )}
          </View>
        ))}
      </View>
    </ProfileFormSheet>
  );
}

interface ChipsProps {
  category: SizedCategory;
  size: Size | undefined;
  onChange: (size: Size | undefined) => void;
}

function SizeChips({ category, size, onChange }: ChipsProps): ReactElement {
  const systems = Object.keys(SIZE_CHOICES[category]) as SizeSystem[];
  const [system, setSystem] = useState(size?.system ?? systems[0]!);
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Size system" style={styles.systems}>
        {systems.map((option) => (
          <SystemTab
            key={option}
            label={SYSTEM_LABELS[option]}
            chosen={option === system}
            onPress={() => setSystem(option)}
          />
        ))}
      </View>
      <View style={styles.chips}>
        <Pill label="Any" name="Any size" selected={!size} onPress={() => onChange(undefined)} />
        {SIZE_CHOICES[category][system]?.map((value) => (
          <Pill
            key={value}
            label={value}
            name={sizeLabel({ system, value })}
            selected={isEqual(size, { system, value })}
            onPress={() => onChange({ system, value })}
          />
        ))}
      </View>
    </View>
  );
}

/** Five of Paper's segments are wider than a phone. */
function SystemTab({
  label,
  chosen,
  onPress,
}: {
  label: string;
  chosen: boolean;
  onPress: () => void;
}): ReactElement {
  const { accent, rule } = usePalette();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.system, { borderBottomColor: chosen ? accent : rule }]}
    >
      <Type variant="label" tone={chosen ? 'accent' : 'quiet'}>
        {label}
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.m, paddingBottom: space.m },
  systems: { flexDirection: 'row', flexWrap: 'wrap' },
  system: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
