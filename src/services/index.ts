import { createContext, useContext } from 'react';

import type { TimezoneLookup } from '@/helpers/timezone-lookup';

import type { AdSlot } from './ad-slot';
import type { AttitudeService } from './attitude';
import type { Billing } from './billing';
import type { CameraService } from './camera';
import type { HapticsService } from './haptics';
import type { LocationService } from './location';
import type { MapPicker } from './map-picker';
import type { Observable } from './observable';
import type { SharingService } from './sharing';
import type { SystemService } from './system';
import type { WatchSyncService } from './watch-sync';

/** Everything that the app needs from a device. Each entry point supplies one. */
export interface Services {
  adSlot: AdSlot;
  attitude: AttitudeService;
  billing: Billing;
  camera: CameraService;
  /** Unix time. It notifies at each new minute and on return to the foreground. */
  clock: Observable<number>;
  findTimezone: TimezoneLookup;
  haptics: HapticsService;
  isOnline: Observable<boolean>;
  location: LocationService;
  mapPicker: MapPicker;
  sharing: SharingService;
  system: SystemService;
  watchSync: WatchSyncService;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => {
  const services = useContext(ServicesContext);
  if (!services)
    throw new Error('useServices requires a ServicesContext value');
  return services;
};
