import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '../../utils/theme/themedStyles';
import { Icon } from '../layout/Icon';
import { Row } from './Row';

interface Props extends ComponentProps<typeof Row> {
  role: 'radio' | 'checkbox';
  checked: boolean;
}

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

export function ChoiceRow({ checked, ...row }: Props): ReactElement {
  const { accent, edge } = usePalette();
  const mark = MARKS[row.role][checked ? 'on' : 'off'];
  return (
    <Row
      {...row}
      aria-checked={checked}
      trailing={<Icon name={mark} size={24} colour={checked ? accent : edge} />}
    />
  );
}
