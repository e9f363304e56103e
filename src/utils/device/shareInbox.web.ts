/// <reference lib="dom" />
import type { InboxShare } from './NativeOutfitFiles';
import type { ShareInbox } from './types';

const KEY = 'outfit.shares';

const read = (): InboxShare[] => JSON.parse(localStorage.getItem(KEY) ?? '[]');
const write = (shares: InboxShare[]): void => localStorage.setItem(KEY, JSON.stringify(shares));

/** `/?share=…` plays the share sheet. It leaves the address, so that a reload does not share it again. */
function takeFromAddress(): void {
  const address = new URL(location.href);
  const text = address.searchParams.get('share');
  if (text === null) return;
  write([...read(), { id: crypto.randomUUID(), receivedAt: Date.now(), text, imageUri: '' }]);
  address.searchParams.delete('share');
  history.replaceState(history.state, '', address);
}

export const shareInbox: ShareInbox = {
  async list() {
    takeFromAddress();
    return read();
  },
  remove: async (id) => write(read().filter((share) => share.id !== id)),
  onShare(listener) {
    addEventListener('popstate', listener);
    return () => removeEventListener('popstate', listener);
  },
};
