import type { ImagePickerResponse } from 'react-native-image-picker';
import type { PermissionStatus } from 'react-native-permissions';
import { newId } from '../api/newId';
import type { InboxShare } from '../device/NativeOutfitFiles';
import type { FakeAccount } from './FakeAccount';
import { FakeServer } from './fakeServer';

const MB = 1024 * 1024;

const factorySettings = () => ({
  server: new FakeServer(),
  online: true,
  region: 'US',
  /** The answer to any permission request. */
  permission: 'granted' as PermissionStatus,
  picked: { assets: [{ uri: 'file:///tmp/picked.heic' }] } as ImagePickerResponse,
  appleSheet: 'accept' as 'accept' | 'cancel' | 'fail',
  /** A RevenueCat error code for every call to the store, or for purchases alone. */
  storeError: null as string | null,
  purchaseError: null as string | null,
  /** The free period of both plans, as the store's console has it. */
  freePeriod: { unit: 'WEEK', value: 1 },
  /** The app's account that holds the purchase made with this phone's store account. */
  receiptHolder: null as FakeAccount | null,
  /** The RevenueCat project's setting for a receipt that another account holds. */
  restoreBehaviour: 'transfer' as 'transfer' | 'keep',
  /** Completes the purchase that waits for approval. */
  approvePurchase: () => {},
  keychain: null as { username: string; password: string } | null,
  storage: new Map<string, string>(),
  storageLimits: { value: 2 * MB, total: 64 * MB },
  refusesRead: (() => false) as (key: string) => boolean,
  /** Where each durable file came from, by name. */
  files: new Map<string, string>(),
  inbox: [] as InboxShare[],
  listeners: {
    network: new Set<Listener>(),
    share: new Set<Listener>(),
    appState: new Set<Listener>(),
    customer: new Set<Listener>(),
  },
});

type Listener = (event: unknown) => void;

/** What the native libraries' stand-ins read and write. It outlives a restart of the app, but not a test. */
export const phone = {
  ...factorySettings(),

  reset() {
    Object.assign(phone, factorySettings());
  },
  /** Where the kept pictures of one kind came from. */
  pictures: (kind: 'scan' | 'product'): string[] =>
    [...phone.files].flatMap(([name, source]) => (name.includes(`_${kind}_`) ? source : [])),
  setOnline(online: boolean) {
    phone.online = online;
    phone.listeners.network.forEach((listener) => listener({ isConnected: online }));
  },
  foreground() {
    phone.listeners.appState.forEach((listener) => listener('active'));
  },
  share(content: Partial<InboxShare>): InboxShare {
    const share = { id: newId(), receivedAt: Date.now(), text: '', imageUri: '', ...content };
    phone.inbox.push(share);
    phone.listeners.share.forEach((listener) => listener(share.id));
    return share;
  },
};

/** Answers with the function that stops listening. */
export function listen(event: keyof typeof phone.listeners, listener: Listener): () => void {
  const listeners = phone.listeners[event];
  listeners.add(listener);
  return () => listeners.delete(listener);
}
