import { Platform } from 'react-native';

import { getWearDataLayer } from '../../../modules/wear-data-layer';
import type { WatchSyncService } from '../watch-sync';

export const createWatchSyncService = (): WatchSyncService => ({
  isSupported: Platform.OS === 'android',
  isAvailable: () => getWearDataLayer().isAvailable(),
  listConnectedWatchNames: () => getWearDataLayer().listConnectedNodeNames(),
  sendPayload: (payloadText) => getWearDataLayer().writePayload(payloadText),
});
