import type { Observer } from '@/astronomy';
import type { Site } from '@/types/location';

import { SECOND_MS } from '../duration';
import { rejectAfterTimeout } from '../timeout';
import { isKnownTimezone } from '../timezone';
import type { TimezoneLookup } from '../timezone-lookup';

export const TIMEZONE_LOOKUP_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Returns the zone for a place at `observer`, or null if the lookup fails.
 * `confirmedSite` holds a zone that the user chose or saved. That zone survives
 * a move within one zone's boundary, so adjusting the pin does not undo it.
 */
export const resolvePlaceTimezone = async (
  observer: Observer,
  confirmedSite: Site | null,
  findTimezone: TimezoneLookup,
): Promise<string | null> => {
  try {
    const [timezone, previousTimezone] = await rejectAfterTimeout(
      Promise.all([
        findTimezone(observer),
        confirmedSite && findTimezone(confirmedSite),
      ]),
      TIMEZONE_LOOKUP_TIMEOUT_MS,
    );
    if (confirmedSite && timezone === previousTimezone)
      return confirmedSite.timezone;
    return isKnownTimezone(timezone) ? timezone : null;
  } catch {
    return null;
  }
};
