import type { Profile } from '../../../core/api/account';
import type { EntitlementStatus } from '../../../core/entitlement';
import { createStore, type AppStore } from '../store/createStore';
import { startApp } from '../store/startApp';
import { stopRuns } from '../store/thunks/runScan';
import { FakeAccount } from './FakeAccount';
import type { FakeServer } from './fakeServer';
import { phone } from './phone';

export interface User extends Partial<Profile> {
  status: EntitlementStatus;
}

const { setImmediate: realSetImmediate } = jest.requireActual('node:timers');

/** Lets everything happen that needs no timer. The stand-ins all answer without one. */
export const settle = (): Promise<void> => new Promise((resolve) => realSetImmediate(resolve));

/** Makes an onboarded user and leaves their session in the keychain, for the next launch to find. */
export function storeSession({ status, ...profile }: User): FakeServer {
  phone.server.account = new FakeAccount(status, profile);
  const { userId, sessionToken } = phone.server.openSession();
  phone.keychain = { username: userId, password: sessionToken };
  return phone.server;
}

let kill: (() => void) | undefined;

function killApp(): void {
  kill?.();
  kill = undefined;
}
afterEach(killApp);

/** Starts the store as App does. Without a user it is a restart: it finds whatever the last launch left. */
export async function launchApp(user?: User): Promise<{ store: AppStore; server: FakeServer }> {
  killApp();
  if (user) storeSession(user);
  const store = createStore();
  const stop = store.dispatch(startApp());
  kill = () => {
    stop();
    store.dispatch(stopRuns());
  };
  await settle();
  return { store, server: phone.server };
}
