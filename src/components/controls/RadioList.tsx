import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from './ChoiceRow';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  describe: (option: Value) => { name: string; detail?: string };
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string>({
  label,
  options,
  describe,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const { name, detail } = describe(option);
        return (
          <ChoiceRow
            key={option}
            role="radio"
            title={name}
            detail={detail}
            checked={option === value}
            onPress={() => onChange(option)}
          />
        );
      })}
    </View>
  );
}
