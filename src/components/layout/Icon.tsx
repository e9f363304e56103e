import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '../../utils/theme/themedStyles';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Always decoration: the control around an icon carries the name. */
export function Icon({ name, size = 22, colour }: Props): ReactElement {
  const { ink } = usePalette();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colour ?? ink} />;
}
