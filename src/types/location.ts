import type { Observer } from '@/astronomy';

/** Everything that local times depend on. */
export interface Site extends Observer {
  /** An IANA zone name. */
  timezone: string;
}

export interface NamedSite extends Site {
  name: string;
}

export interface Place extends NamedSite {
  id: string;
  elevationM: number | null;
  /** ISO 8601. */
  createdAt: string;
  updatedAt: string;
}

export interface GpsFix extends Site {
  /** Null if the platform reports none. */
  accuracyM: number | null;
  /** ISO 8601. */
  at: string;
}

export interface ActiveLocation extends NamedSite {
  /** Present if the location is the current position. */
  gpsFix?: GpsFix;
}

/** A fix with a larger error is labelled approximate. */
export const MAX_PRECISE_ACCURACY_M = 500;
export const MAX_PLACE_COUNT = 1000;
export const MAX_PLACE_NAME_LENGTH = 60;
