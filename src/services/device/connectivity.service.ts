import * as Network from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { Observable } from '../observable';

export const createConnectivity = (): Observable<boolean> => {
  const store = createStore(() => false);
  const handleNetworkState = ({ isInternetReachable }: Network.NetworkState) =>
    store.setState(isInternetReachable === true);

  Network.addNetworkStateListener(handleNetworkState);
  void Network.getNetworkStateAsync().then(handleNetworkState);
  return { getValue: store.getState, subscribe: store.subscribe };
};
