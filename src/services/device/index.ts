import { createTimezoneLookup } from '@/helpers/timezone-lookup';

import type { Services } from '..';
import { createAdSlot } from './ad-slot.service';
import { createAttitudeService } from './attitude.service';
import { createBilling } from './billing.service';
import { createCameraService } from './camera.service';
import { createClock } from './clock.service';
import { createConnectivity } from './connectivity.service';
import { createHapticsService } from './haptics.service';
import { createLocationService } from './location.service';
import { createMapPicker } from './map-picker.service';
import { createSharingService } from './sharing.service';
import { createSystemService } from './system.service';
import { readTimezoneBytes } from './timezone-data.service';
import { createWatchSyncService } from './watch-sync.service';

export const createDeviceServices = (): Services => ({
  adSlot: createAdSlot(),
  attitude: createAttitudeService(),
  billing: createBilling(),
  camera: createCameraService(),
  clock: createClock(),
  findTimezone: createTimezoneLookup(readTimezoneBytes),
  haptics: createHapticsService(),
  isOnline: createConnectivity(),
  location: createLocationService(),
  mapPicker: createMapPicker(),
  sharing: createSharingService(),
  system: createSystemService(),
  watchSync: createWatchSyncService(),
});
