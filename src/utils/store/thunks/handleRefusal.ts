import type { Failure } from '../../api/failure';
import { selectStage } from '../selectors';
import { accessRefused, consentRefused } from '../slices/account';
import { noticed, prompted } from '../slices/app';
import type { Thunk } from '../thunk';
import { refreshEntitlement } from './billing';
import { closeSession } from './session';

/** What 401, 402 and 403 do to the app as a whole. The call that met one still fails with it. */
export const handleRefusal =
  ({ code, message }: Failure): Thunk =>
  (dispatch, getState, { session }) => {
    if (!session) return;
    if (code === 'unauthorized' || code === 'account_deleted') {
      const { userId } = getState().app;
      void dispatch(closeSession({ deleted: code === 'account_deleted' }));
      if (userId) dispatch(noticed(message));
    } else if (code === 'subscription_required') {
      dispatch(accessRefused());
      // Someone who has never subscribed is on the paywall now anyway.
      if (selectStage(getState()) === 'main') dispatch(prompted('paywall'));
      void dispatch(refreshEntitlement());
    } else if (code === 'consent_required') {
      dispatch(consentRefused());
      dispatch(prompted('consent'));
    }
  };
