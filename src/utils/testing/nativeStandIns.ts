// Each follows its library's types and native source, and keeps its state in `phone`.
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type * as Keychain from 'react-native-keychain';
import type { Spec } from '../device/NativeOutfitFiles';
import { listen, phone } from './phone';

const bytes = (text: string) => Buffer.byteLength(text);

/** As on Android: one transaction per call, a cap on the total, and a value over 2 MB cannot be read back. */
export const asyncStorage = {
  async getItem(key) {
    if (phone.refusesRead(key)) throw new Error('database is locked (code 5 SQLITE_BUSY)');
    const value = phone.storage.get(key) ?? null;
    if (value && bytes(value) > phone.storageLimits.value)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  },
  async multiSet(pairs) {
    const next = new Map([
      ...phone.storage,
      ...pairs.map(([key, value]) => [key, value.toWellFormed()] as const),
    ]);
    const total = [...next.values()].reduce((sum, value) => sum + bytes(value), 0);
    if (total > phone.storageLimits.total) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    phone.storage = next;
  },
  multiRemove: async (keys) => keys.forEach((key) => phone.storage.delete(key)),
  getAllKeys: async () => [...phone.storage.keys()],
} satisfies Partial<AsyncStorageStatic>;

export const keychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(async () => (phone.keychain ?? false) as Keychain.UserCredentials | false),
  setGenericPassword: jest.fn(
    async (username: string, password: string) => (phone.keychain = { username, password }),
  ),
  resetGenericPassword: jest.fn(async () => void (phone.keychain = null)),
};

export const netInfo = {
  configure: jest.fn(),
  refresh: async () => ({ isConnected: phone.online }),
  addEventListener: (listener) => listen('network', listener),
};

export const localize = { getCountry: () => phone.region };

export const permissions = {
  RESULTS: {
    UNAVAILABLE: 'unavailable',
    BLOCKED: 'blocked',
    DENIED: 'denied',
    GRANTED: 'granted',
    LIMITED: 'limited',
  },
  PERMISSIONS: {
    IOS: { CAMERA: 'ios.permission.CAMERA', PHOTO_LIBRARY: 'ios.permission.PHOTO_LIBRARY' },
    ANDROID: { CAMERA: 'android.permission.CAMERA' },
  },
  request: jest.fn(async () => phone.permission),
};

export const imagePicker = {
  launchCamera: jest.fn(async () => phone.picked),
  launchImageLibrary: jest.fn(async () => phone.picked),
};

export const imageResizer = {
  createResizedImage: jest.fn(async (uri: string) => ({
    uri: `${uri}.resized.jpg`,
    width: 1200,
    height: 1600,
    size: 300_000,
  })),
};

export const outfitFiles: Spec = {
  listShares: async () => [...phone.inbox],
  removeShare: async (id) => void (phone.inbox = phone.inbox.filter((share) => share.id !== id)),
  onShare: (listener) => ({ remove: listen('share', listener) }),
  folderUri: () => 'file:///app/files/',
  listFiles: async () => [...phone.files.keys()],
  copyFile: async (uri, name) => void phone.files.set(name, uri),
  downloadFile: jest.fn(async (url, _authorization, name) => {
    if (!phone.online) throw new Error('The Internet connection appears to be offline');
    phone.files.set(name, url);
  }),
  removeFile: async (name) => void phone.files.delete(name),
};

async function appleSheet<T>(credential: T, cancellation: Error): Promise<T> {
  if (phone.appleSheet === 'accept') return credential;
  throw phone.appleSheet === 'cancel'
    ? cancellation
    : Object.assign(new Error('The operation failed'), { code: '1004' });
}

// These two stand in for the native modules, so that the library's own checks of its options run.
export const appleOnIos = {
  isSupported: true,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  performRequest: jest.fn(() =>
    appleSheet(
      {
        identityToken: 'identity-token',
        authorizationCode: 'code',
        nonce: 'raw-nonce',
        user: 'apple-user',
        email: null,
      },
      Object.assign(new Error('The operation could not be completed'), { code: '1001' }),
    ),
  ),
};

export const appleOnAndroid = {
  isSupported: true,
  E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
  Scope: { ALL: 'ALL', EMAIL: 'EMAIL', NAME: 'NAME' },
  ResponseType: { ALL: 'ALL', CODE: 'CODE', ID_TOKEN: 'ID_TOKEN' },
  configure: jest.fn(),
  signIn: () =>
    appleSheet(
      { id_token: 'identity-token', code: 'code', nonce: 'raw-nonce', state: 'state' },
      Object.assign(new Error('E_SIGNIN_CANCELLED_ERROR'), { code: 'EUNSPECIFIED' }),
    ),
};
