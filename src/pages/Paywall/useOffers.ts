import { useCallback, useEffect, useState } from 'react';
import type { Failure } from '../../utils/api/failure';
import type { Offer } from '../../utils/device/types';
import { useTask } from '../../utils/store/hooks';
import { loadOffers } from '../../utils/store/thunks/billing';

export function useOffers(): { offers: Offer[] | undefined; failure: Failure | null; reload: () => void } {
  const { run, failure } = useTask(loadOffers);
  const [offers, setOffers] = useState<Offer[]>();
  const reload = useCallback(() => {
    run().then((result) => result.ok && setOffers(result.value));
  }, [run]);
  useEffect(reload, [reload]);
  return { offers, failure, reload };
}
