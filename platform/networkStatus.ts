import NetInfo from '@react-native-community/netinfo';

import { subscribeToAppResume } from './appResume';

// NetInfo's reachability test polls a third party's address. The app learns whether its own server
// is reachable from its Firestore listeners instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the phone has WiFi or mobile data. An unknown state counts as connected. */
export function subscribeToNetworkStatus(listener: (isConnected: boolean) => void): () => void {
  const unsubscribes = [
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    // iOS sends no event for a change that happens while the app is in the background.
    subscribeToAppResume(() => void NetInfo.refresh()),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
