import type { ReactElement } from 'react';
import { ConsentSwitch } from '../../components/preferences/ConsentSwitch';
import { useSaveProfile } from './useSaveProfile';

export function ConsentSetting({ consent }: { consent: boolean }): ReactElement {
  const save = useSaveProfile();
  return (
    <ConsentSwitch
      value={consent}
      detail="Each photo you scan is sent to Anthropic's AI model, Claude. Scanning needs this."
      onChange={(next) => save({ consent: next })}
    />
  );
}
