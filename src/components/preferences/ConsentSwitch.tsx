import type { ReactElement } from 'react';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';

export const CONSENT_TERMS =
  'To find the clothes, each photo you scan is sent to Anthropic, whose AI model Claude analyses it. You can turn this off in Profile.';

export function ConsentSwitch(row: Omit<SwitchRowProps, 'title'>): ReactElement {
  return <SwitchRow title="Allow photo analysis" {...row} />;
}
