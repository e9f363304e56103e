import type { ReactElement } from 'react';
import { usePalette } from '../../utils/theme/themedStyles';
import { Icon } from '../layout/Icon';

export function Chevron({ towards = 'right' }: { towards?: 'right' | 'up' | 'down' }): ReactElement {
  return <Icon name={`chevron-${towards}`} colour={usePalette().quiet} />;
}
