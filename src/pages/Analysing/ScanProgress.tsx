import type { ReactElement } from 'react';
import { Message } from '../../components/feedback/Message';
import { useNow } from '../../utils/device/useNow';
import { adviceFor } from '../../utils/format/failures';
import { itemsHeading } from '../../utils/format/labels';
import { scanFailure } from '../../utils/store/scanFailure';
import type { ScanRecord } from '../../utils/store/types';

function wordsFor(scan: ScanRecord, found: number, now: number): { title: string; detail?: string } {
  const failure = scanFailure(scan);
  if (scan.status === 'cancelled') return { title: 'Scan cancelled' };
  if (scan.status === 'pending') {
    const waiting = !failure || failure.code === 'offline';
    return {
      title: failure?.message ?? 'Pending',
      detail: waiting
        ? 'This scan starts by itself when the connection returns.'
        : `${adviceFor(failure, now) ?? ''} This scan is kept, and starts by itself when it can.`.trim(),
    };
  }
  if (failure) {
    const advice = adviceFor(failure, now);
    return advice
      ? { title: failure.message, detail: advice }
      : { title: 'Scan failed', detail: failure.message };
  }
  return found === 0
    ? { title: 'Analysing the outfit', detail: 'Looking for each piece…' }
    : { title: `${itemsHeading(found)} found`, detail: 'Matching lookalikes to your budget…' };
}

export function ScanProgress({ scan, found }: { scan: ScanRecord; found: number }): ReactElement {
  return <Message {...wordsFor(scan, found, useNow())} />;
}
