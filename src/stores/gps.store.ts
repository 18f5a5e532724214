import { create } from 'zustand';

import type { PermissionState } from '@/services/permission';

/** The outcome of the latest request for a fix since launch. */
export type GpsStatus = 'idle' | 'locating' | 'located' | 'failed';

interface GpsState {
  /** Null until it has been read from the device. */
  permission: PermissionState | null;
  status: GpsStatus;
}

export const useGpsStore = create<GpsState>(() => ({
  permission: null,
  status: 'idle',
}));

export const setGpsPermission = (permission: PermissionState): void =>
  useGpsStore.setState({ permission });

export const setGpsStatus = (status: GpsStatus): void =>
  useGpsStore.setState({ status });
