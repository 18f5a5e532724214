import { magvar } from 'magvar';
import { useEffect, useState } from 'react';

import type { Observer } from '@/astronomy';
import { SECOND_MS } from '@/helpers/duration';
import { computeAttitude } from '@/helpers/sky/attitude';
import { useServices } from '@/services';
import { useGpsStore } from '@/stores/gps.store';
import {
  addAttitudeSample,
  clearSensorAttitude,
} from '@/stores/sky-view.store';
import type { CompassAccuracy } from '@/types/sky';

/** A compass reports low accuracy for a moment after it starts. */
const POOR_ACCURACY_DELAY_MS = 2 * SECOND_MS;

/** Returns null until the device has answered. */
export const useHasSensors = (isActive: boolean): boolean | null => {
  const { attitude } = useServices();
  const [hasSensors, setHasSensors] = useState<boolean | null>(null);
  useEffect(() => {
    if (isActive) void attitude.isAvailable().then(setHasSensors);
  }, [attitude, isActive]);
  return hasSensors;
};

/** Feeds the sky view store with attitudes, corrected to true north at the phone's position. */
export const useAttitudeUpdates = (
  isEnabled: boolean,
  { lat, lon }: Observer,
): void => {
  const { attitude, clock } = useServices();

  useEffect(() => {
    if (!isEnabled) {
      clearSensorAttitude();
      return undefined;
    }
    const declinationDeg = magvar(lat, lon, 0, new Date(clock.getValue()));
    return attitude.watchMotion((sample) =>
      addAttitudeSample(computeAttitude(sample, declinationDeg)),
    );
  }, [attitude, clock, isEnabled, lat, lon]);
};

/** Returns null unless `isEnabled`. */
export const useCompassAccuracy = (
  isEnabled: boolean,
): CompassAccuracy | null => {
  const { attitude } = useServices();
  const isGranted = useGpsStore(({ permission }) => permission === 'granted');
  const [isAccurate, setIsAccurate] = useState<boolean | null>(null);
  const [accuracy, setAccuracy] = useState<CompassAccuracy>('unknown');

  useEffect(
    () =>
      isEnabled && isGranted
        ? attitude.watchHeadingAccuracy(setIsAccurate)
        : undefined,
    [attitude, isEnabled, isGranted],
  );

  useEffect(() => {
    if (isAccurate === null) return undefined;
    const timer = setTimeout(
      () => setAccuracy(isAccurate ? 'good' : 'poor'),
      isAccurate ? 0 : POOR_ACCURACY_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isAccurate]);

  if (!isEnabled) return null;
  return isGranted ? accuracy : 'unknown';
};
