import type { ReactElement } from 'react';
import { useAppSelector } from '../../utils/store/hooks';
import { selectProfile } from '../../utils/store/selectors';
import { SwitchRow, type SwitchRowProps } from '../controls/SwitchRow';

const PHOTO_TERMS =
  'To find the clothes, each photo you scan is sent to Anthropic, whose AI model Claude analyses it.';
const OUTSIDE_SEARCH_TERMS =
  'To find more matches, a few words such as “red maxi dress” go to Channel3, a product search, with your budget, country, department and whether you buy second-hand. It never gets your photo or who you are.';

/** What this server sends to whom, once the shopper allows photo analysis. `closing` ends the part about photos. */
export function useConsentTerms(closing = 'You can turn this off in Profile.'): string {
  const searchesOutside = useAppSelector(selectProfile)?.moreShops;
  return `${PHOTO_TERMS} ${closing}${searchesOutside ? `\n\n${OUTSIDE_SEARCH_TERMS}` : ''}`;
}

export function ConsentSwitch({
  closing,
  ...row
}: Omit<SwitchRowProps, 'title' | 'detail'> & { closing?: string }): ReactElement {
  return <SwitchRow title="Allow photo analysis" detail={useConsentTerms(closing)} {...row} />;
}
