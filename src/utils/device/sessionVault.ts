import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SessionVault } from './types';

const service = 'outfit.session';

export const sessionVault: SessionVault = {
  async read() {
    const stored = await getGenericPassword({ service });
    return stored ? { userId: stored.username, sessionToken: stored.password } : null;
  },
  async write({ userId, sessionToken }) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword(userId, sessionToken, { service, accessible });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
