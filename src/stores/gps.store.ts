import { create } from 'zustand';

import type { DevicePosition } from '@/services/location';
import type { PermissionState } from '@/services/permission';

/** `noTimezone` means that the position arrived but its zone lookup failed. */
type GpsFailure = 'noPosition' | 'noTimezone';

type GpsRequest = Promise<DevicePosition | null>;

interface GpsState {
  /** Null until it has been read from the device. */
  permission: PermissionState | null;
  /** The outcome of the latest request for a fix since launch. */
  status: 'idle' | 'locating' | 'located' | 'failed';
  /** Null unless `status` is `failed`. */
  failure: GpsFailure | null;
  /** Null unless `status` is `locating`. */
  activeRequest: GpsRequest | null;
}

export const useGpsStore = create<GpsState>(() => ({
  permission: null,
  status: 'idle',
  failure: null,
  activeRequest: null,
}));

export const setGpsPermission = (permission: PermissionState): void =>
  useGpsStore.setState({ permission });

export const startGpsRequest = (activeRequest: GpsRequest): void =>
  useGpsStore.setState({ status: 'locating', failure: null, activeRequest });

export const endGpsRequest = (failure: GpsFailure | null): void =>
  useGpsStore.setState({
    status: failure ? 'failed' : 'located',
    failure,
    activeRequest: null,
  });
