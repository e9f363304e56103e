import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme/scales';
import { Field } from '../controls/Field';
import type { BudgetForm } from './useBudgetForm';

const ENDS = [
  ['budgetMin', 'Minimum'],
  ['budgetMax', 'Maximum'],
] as const;

export function BudgetFields({ form }: { form: BudgetForm }): ReactElement {
  return (
    <View style={styles.ends}>
      {ENDS.map(([end, label]) => (
        <View key={end} style={styles.end}>
          <Field
            label={label}
            unit={form.currency}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            value={form.text[end]}
            error={form.errors[end]}
            onChangeText={(text) => form.edit(end, text)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ ends: { flexDirection: 'row', gap: space.m }, end: { flex: 1 } });
