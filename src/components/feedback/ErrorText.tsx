import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Type } from '../layout/Type';

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  // Phones do not read out an alert just because it appears.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? (
    <Type role="alert" variant="small" tone="error">
      {message}
    </Type>
  ) : null;
}
