import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Unsubscribe } from './types';

// By default the library keeps calling Google to test the connection. Our own requests are test enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online, since a request then finds out. */
const isConnected = (state: NetInfoState): boolean => state.isConnected !== false;

/** NetInfo brings its own browser version, so this adapter has no twin. */
export const network = {
  /** Asks the system afresh, because iOS reports no change that happens in the background. */
  isOnline: async (): Promise<boolean> => isConnected(await NetInfo.refresh()),
  onChange: (listener: (online: boolean) => void): Unsubscribe =>
    NetInfo.addEventListener((state) => listener(isConnected(state))),
};
