import type { ReactElement } from 'react';
import { Type } from '../layout/Type';

/** Stands near every list of links to shops, as the affiliate programmes' terms ask. */
export function CommissionNotice({ centred }: { centred?: boolean }): ReactElement {
  return (
    <Type variant="fine" tone="quiet" centred={centred} maxFontSizeMultiplier={1.3}>
      We may earn a commission when you buy.
    </Type>
  );
}
