import { linkIdentity } from '../../../../core/linkIdentity';
import { findLink } from '../../../../core/sharedText';
import { FailureError } from '../../api/failure';
import { newId } from '../../api/newId';
import type { InboxShare } from '../../device/NativeOutfitFiles';
import { shareInbox } from '../../device/shareInbox';
import { adviceFor } from '../../format/failures';
import { sharesOf } from '../cache/shareOwners';
import type { RootState } from '../reducer';
import { selectRecentScans, selectScan, selectStage } from '../selectors';
import { noticed, shareArrived, shareDiscarded, shareSettled } from '../slices/app';
import { createTask, type Thunk } from '../thunk';
import type { Share } from '../types';
import { addScan, type ScanInput } from './addScan';
import { runScan } from './runScan';
import { findObstacle } from './scans';

export interface ShareOutcome {
  scanId: string;
  /** It waits on Home as a pending scan, and starts by itself once it can. */
  queued: boolean;
}

const shareOf = ({ id, text, imageUri }: InboxShare): Share => ({
  id,
  text,
  link: findLink(text),
  imageUri: imageUri || null,
});

/** A share's id is its scan's, so one that was taken just before the app was killed is known again. */
const scanIdOf = ({ id }: Share): string => id.toLowerCase();

function linkIn(text: string): string {
  const link = findLink(text);
  if (!link) throw new FailureError('no_link');
  return link;
}

const startOrQueue =
  (scanId: string, input: ScanInput): Thunk<Promise<ShareOutcome>> =>
  async (dispatch, getState) => {
    const { userId } = getState().app;
    const obstacle = await dispatch(findObstacle());
    if (getState().app.userId !== userId) throw new FailureError('unauthorized');
    await dispatch(addScan(scanId, input, obstacle));
    if (!obstacle) void dispatch(runScan(scanId));
    if (obstacle?.code === 'offline')
      dispatch(noticed("You're offline. This scan will start when you're back online."));
    if (obstacle?.resetAt)
      dispatch(noticed(`${obstacle.message}, so this scan waits. ${adviceFor(obstacle, Date.now())}`));
    return { scanId, queued: obstacle !== null };
  };

/** The share leaves the inbox only once its scan is stored. */
const takeShare =
  (share: Share): Thunk<Promise<ShareOutcome>> =>
  async (dispatch, _, { persist }) => {
    const { imageUri: uri, text } = share;
    const input: ScanInput = uri ? { sourceType: 'share_image', uri } : { link: linkIn(text) };
    const outcome = await dispatch(startOrQueue(scanIdOf(share), input));
    if (await persist()) await Promise.allSettled([shareInbox.remove(share.id)]);
    dispatch(shareSettled(share.id));
    return outcome;
  };

/** The same for two shares of one post, whatever words and tracking parameters came with each. */
const identityOf = ({ link, text }: Share): string => (link ? linkIdentity(link) : text);

function isRepeat(share: Share, state: RootState): boolean {
  if (selectScan(state, scanIdOf(share))) return true;
  if (share.imageUri) return false;
  const shown = state.app.shares.filter(({ imageUri }) => !imageUri).map(identityOf);
  const waiting = selectRecentScans(state).flatMap(({ status, sourceUrl }) =>
    sourceUrl && (status === 'pending' || status === 'analysing') ? linkIdentity(sourceUrl) : [],
  );
  return [...shown, ...waiting].includes(identityOf(share));
}

const receiveShare =
  (share: Share): Thunk<Promise<unknown>> =>
  async (dispatch, getState, { persist }) => {
    const state = getState();
    if (state.app.shares.some(({ id }) => id === share.id) || state.app.discarded.includes(share.id)) return;
    if (isRepeat(share, state)) return (await persist()) && shareInbox.remove(share.id);
    const show = (): unknown => getState().app.userId === state.app.userId && dispatch(shareArrived(share));
    // One that cannot be queued is shown, and the intake then says what is wrong with it.
    return !state.app.online && selectStage(state) === 'main'
      ? dispatch(takeShare(share)).catch(show)
      : show();
  };

/** A share stays in the native inbox, where only its owner finds it, until it is analysed, queued or discarded. */
export const readShareInbox = createTask('shares/read', (_, { dispatch, getState, extra }) =>
  extra.inboxTurn(async () => {
    const { userId } = getState().app;
    if (!userId) return;
    for (const share of await sharesOf(userId)) {
      if (getState().app.userId === userId) await dispatch(receiveShare(shareOf(share)));
    }
  }),
);

/** Takes a share out of the inbox for good. */
export const removeShare = createTask('shares/remove', (id: string, { dispatch, getState, extra }) => {
  // A screen that closes because the session ended is not the shopper's "no".
  if (!getState().app.userId) return Promise.resolve();
  dispatch(shareDiscarded(id));
  return extra.inboxTurn(async () => {
    await shareInbox.remove(id);
    dispatch(shareSettled(id));
  });
});

export const analyseShare = createTask('shares/analyse', (id: string, { dispatch, getState, extra }) =>
  extra.inboxTurn(() => {
    const share = getState().app.shares.find((waiting) => waiting.id === id);
    if (!share) throw new FailureError('not_found');
    return dispatch(takeShare(share));
  }),
);

export const analyseLink = createTask('shares/analyseLink', async (text: string, { dispatch }) =>
  dispatch(startOrQueue(newId(), { link: linkIn(text) })),
);

export const previewLink = createTask('shares/preview', async (text: string, { extra }) =>
  extra.api.previewLink(linkIn(text)),
);
