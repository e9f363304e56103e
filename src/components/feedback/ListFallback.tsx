import type { ReactElement } from 'react';
import { Action } from '../controls/Action';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

interface Props {
  status: 'loading' | 'ready' | 'failed';
  /** What the list holds, as in "your scans". */
  subject: string;
  onRetry: () => void;
  /** Shown when the list has loaded and is truly empty. */
  children: ReactElement;
}

export function ListFallback({ status, subject, onRetry, children }: Props): ReactElement {
  if (status === 'ready') return children;
  if (status === 'loading') return <Loading label={`Loading ${subject}`} />;
  return (
    <EmptyState icon="cloud-off-outline" title={`Couldn't load ${subject}`} detail="Check your connection.">
      <Action kind="outline" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
