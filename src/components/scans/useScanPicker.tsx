import { useState, type ReactElement } from 'react';
import { openSettings } from '../../utils/device/settings';
import type { PhotoSource } from '../../utils/device/types';
import { scanPhoto } from '../../utils/store/thunks/scans';
import { FailureDialog } from '../overlays/FailureDialog';
import { MessageDialog } from '../overlays/MessageDialog';
import { useShowScan } from '../navigation/useShowScan';
import { useScanTask } from './useScanTask';

type Source = 'camera' | 'upload';

const DENIED = {
  camera: {
    title: 'Camera access is off',
    message: 'To photograph an outfit, allow this app to use the camera in Settings.',
  },
  upload: {
    title: 'Photo access is off',
    message:
      'You can allow this app to see your photos in Settings, or choose one photo without that. Only the one you pick is sent.',
  },
};

interface ScanPicker {
  /** Opens the camera or the library, then Analysing. Resolves to whether a scan started. */
  pick: (source: Source) => Promise<boolean>;
  /** Render this: it says why a scan could not start. */
  dialog: ReactElement | null;
}

export function useScanPicker(): ScanPicker {
  const showScan = useShowScan();
  const scan = useScanTask(scanPhoto);
  const [denied, setDenied] = useState<Source>();

  const pick = async (source: PhotoSource) => {
    if (scan.busy) return false;
    const result = await scan.run(source);
    if (!result.ok) return false;
    if (result.value.outcome === 'denied') setDenied(source === 'camera' ? 'camera' : 'upload');
    if (result.value.outcome !== 'started') return false;
    showScan(result.value);
    return true;
  };

  const close = () => setDenied(undefined);
  const settings = () => {
    close();
    openSettings();
  };
  const pickAnyway = () => {
    close();
    return pick('picker');
  };
  const dialog = denied ? (
    <MessageDialog
      {...DENIED[denied]}
      action={{ label: 'Open Settings', onPress: settings }}
      alternative={denied === 'upload' ? { label: 'Choose a photo', onPress: pickAnyway } : undefined}
      closeLabel="Not now"
      onClose={close}
    />
  ) : (
    <FailureDialog failure={scan.failure} onClose={scan.reset} />
  );
  return { pick, dialog };
}
