import OutfitFiles from './NativeOutfitFiles';
import type { ShareInbox } from './types';

export const shareInbox: ShareInbox = {
  list: () => OutfitFiles.listShares(),
  remove: (id) => OutfitFiles.removeShare(id),
  onShare(listener) {
    const subscription = OutfitFiles.onShare(listener);
    return () => subscription.remove();
  },
};
