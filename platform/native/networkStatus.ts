import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../networkStatus';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google address on iOS. The app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that the request is attempted.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
