import { AppState, NativeModules, Platform } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { appleOnAndroid, appleOnIos } from './nativeStandIns';
import { listen, phone } from './phone';

const mockStandIns = () => jest.requireActual('./nativeStandIns');

jest.mock('@bam.tech/react-native-image-resizer', () => mockStandIns().imageResizer);
jest.mock('@react-native-async-storage/async-storage', () => mockStandIns().asyncStorage);
jest.mock('@react-native-community/netinfo', () => mockStandIns().netInfo);
jest.mock('react-native-image-picker', () => mockStandIns().imagePicker);
jest.mock('react-native-keychain', () => mockStandIns().keychain);
jest.mock('react-native-localize', () => mockStandIns().localize);
jest.mock('react-native-permissions', () => mockStandIns().permissions);
jest.mock('react-native-purchases', () => jest.requireActual('./purchasesStandIn').purchases);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Only the native half, so that the library's own handling of its events runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock('../device/NativeOutfitFiles', () => mockStandIns().outfitFiles);

if (Platform.OS === 'ios') NativeModules.RNAppleAuthModule = appleOnIos;
else NativeModules.RNAppleAuthModuleAndroid = appleOnAndroid;

jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => ({
  remove: event === 'change' ? listen('appState', listener) : () => undefined,
}));

// A phone has React Native's FormData and no `crypto`.
Object.assign(globalThis, { FormData: NativeFormData });
Object.defineProperty(globalThis, 'crypto', { value: undefined });

globalThis.fetch = async (address, init) => {
  if (!phone.online) throw new TypeError('Network request failed');
  return phone.server.fetch(address, init);
};

afterEach(() => phone.server.hangUp());
beforeEach(() => {
  phone.reset();
  jest.clearAllMocks();
});
