import NetInfo from '@react-native-community/netinfo';

/** Calls `listener(isOffline)` now and on each change. Returns the function that unsubscribes. */
export function subscribeToConnectivity(listener) {
  // The reachability check requests a Google address. A connection without internet shows as a failed listener instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected === false));
}
