import type { ReactElement } from 'react';
import type { ScanLook } from '../../../core/api/look';
import { useSaveProfile, useSavingSettings } from '../../components/preferences/useSaveProfile';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { sizesToCheckText } from '../../utils/format/look';
import { useAppSelector } from '../../utils/store/hooks';
import { selectProfile } from '../../utils/store/selectors';

/** How many picks may not come in the shopper's size, and the profile's switch that leaves such products out. */
export function SizesToCheck({ look }: { look: ScanLook }): ReactElement | null {
  const leavesOut = useAppSelector((state) => selectProfile(state)?.knownSizeOnly ?? false);
  const save = useSaveProfile();
  const saving = useSavingSettings().includes('knownSizeOnly');
  const count = sizesToCheckText(look);
  if (!count && !leavesOut) return null;
  return (
    <SwitchRow
      title="Leave out “Check size”"
      detail={count ? `${count}. The shop may not have yours.` : 'In this and your other scans'}
      value={leavesOut}
      busy={saving}
      onChange={(knownSizeOnly) => save({ knownSizeOnly })}
    />
  );
}
