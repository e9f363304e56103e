import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES, type Category } from '../../../core/taxonomy';
import { CATEGORY_LABELS } from '../../utils/format/labels';
import { space } from '../../utils/theme/scales';
import { Pill } from '../controls/Pill';

interface Props {
  value: Category[];
  onChange: (categories: Category[]) => void;
}

export function CategoryChips({ value, onChange }: Props): ReactElement {
  return (
    <View style={styles.chips}>
      {CATEGORIES.map((category) => (
        <Pill
          key={category}
          label={CATEGORY_LABELS[category]}
          selected={value.includes(category)}
          onPress={() => onChange(xor(value, [category]))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } });
