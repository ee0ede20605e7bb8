import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createConnectivity(): Connectivity {
  // NetInfo would otherwise poll a Google host. The API client detects an unreachable server itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null until the first report, which must not block a write.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
