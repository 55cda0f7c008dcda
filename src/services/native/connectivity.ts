import NetInfo from '@react-native-community/netinfo';
import {API_BASE_PATH} from '../../api/urls';
import type {Connectivity} from '../types';

export function createConnectivity(serverUrl: string): Connectivity {
  // By default netinfo polls a Google URL on iOS. Configuring it drops earlier subscriptions.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}${API_BASE_PATH}/health`,
    reachabilityMethod: 'GET',
  });

  return {
    subscribe: listener =>
      // Both fields are null while unknown, which counts as online.
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
