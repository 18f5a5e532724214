import { useEffect, useState } from 'react';

import type { Observer } from '@/astronomy';
import { resolvePlaceTimezone } from '@/helpers/locations/place-timezone';
import { useServices } from '@/services';
import type { Site } from '@/types/location';

/** Most keystrokes in the longitude give a valid pair of their own. */
const LOOKUP_DEBOUNCE_MS = 200;

export type TimezoneState =
  | { status: 'resolved'; timezone: string }
  | { status: 'pending' | 'failed'; timezone: null };

interface LookupResult extends Observer {
  /** Null if the lookup failed. */
  timezone: string | null;
}

/** A zone counts only for the exact coordinates that it was recorded with. */
const getTimezoneState = (
  observer: Observer | null,
  results: (LookupResult | null)[],
): TimezoneState => {
  const match = results.find(
    (result) => result?.lat === observer?.lat && result?.lon === observer?.lon,
  );
  if (!match) return { status: 'pending', timezone: null };
  return match.timezone === null
    ? { status: 'failed', timezone: null }
    : { status: 'resolved', timezone: match.timezone };
};

/** Follows `observer`, which must keep its identity while it is unchanged. */
export const usePlaceTimezone = (
  observer: Observer | null,
  storedSite: Site | null,
) => {
  const { findTimezone } = useServices();
  const [confirmedSite, setConfirmedSite] = useState(storedSite);
  const [lookupResult, setLookupResult] = useState<LookupResult | null>(null);
  const timezoneState = getTimezoneState(observer, [
    confirmedSite,
    lookupResult,
  ]);
  const isPending = timezoneState.status === 'pending';

  useEffect(() => {
    if (!observer || !isPending) return undefined;
    let isCancelled = false;
    const timer = setTimeout(async () => {
      const timezone = await resolvePlaceTimezone(
        observer,
        confirmedSite,
        findTimezone,
      );
      if (!isCancelled) setLookupResult({ ...observer, timezone });
    }, LOOKUP_DEBOUNCE_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [observer, isPending, confirmedSite, findTimezone]);

  return {
    timezoneState,
    chooseTimezone: (timezone: string): void => {
      if (observer) setConfirmedSite({ ...observer, timezone });
    },
    /** Skips the debounce. Resolves to null if the lookup fails. */
    waitForTimezone: async (): Promise<string | null> =>
      observer && isPending
        ? resolvePlaceTimezone(observer, confirmedSite, findTimezone)
        : timezoneState.timezone,
  };
};
