import NetInfo from '@react-native-community/netinfo';
import {serverAddress} from './serverAddress';

let configured = false;

/** Reports whether the server looks reachable, now and on every change. */
export const watchNetwork = (
  listener: (online: boolean) => void,
): (() => void) => {
  // Configuring drops earlier listeners, so it happens once.
  if (!configured) {
    configured = true;
    // Venue Wi-Fi may reach the server and not the internet, or the reverse.
    NetInfo.configure({
      reachabilityUrl: `${serverAddress()}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: async response => response.ok,
      useNativeReachability: false,
    });
  }
  // Unknown counts as online, so that no banner flashes at launch.
  return NetInfo.addEventListener(state =>
    listener(
      state.isConnected !== false && state.isInternetReachable !== false,
    ),
  );
};
