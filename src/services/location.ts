import type { Observer } from '@/astronomy';

import type { PermissionService } from './permission';

export interface DevicePosition extends Observer {
  accuracyM: number | null;
  elevationM: number | null;
}

export interface LocationService extends PermissionService {
  /**
   * Rejects if location is switched off, or if an attempt fails after
   * `retryDurationMs`. An attempt has no timeout of its own.
   */
  getPosition: (retryDurationMs: number) => Promise<DevicePosition>;
}
