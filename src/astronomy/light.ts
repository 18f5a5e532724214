import { findCrossings } from './crossings';
import { getMidpointMs } from './intervals';
import { computePosition } from './position';
import type { Interval, Observer } from './types';

export type LightPhase =
  'day' | 'golden' | 'blue' | 'nautical' | 'astronomical' | 'dark';

export interface LightBand extends Interval {
  lightPhase: LightPhase;
}

export const DARK_SUN_ALTITUDE_DEG = -18;

/** The lowest geometric sun altitude of each phase, brightest first. */
const PHASE_THRESHOLDS: { lightPhase: LightPhase; altitudeDeg: number }[] = [
  { lightPhase: 'day', altitudeDeg: 6 },
  { lightPhase: 'golden', altitudeDeg: -4 },
  { lightPhase: 'blue', altitudeDeg: -6 },
  { lightPhase: 'nautical', altitudeDeg: -12 },
  { lightPhase: 'astronomical', altitudeDeg: DARK_SUN_ALTITUDE_DEG },
];

export const computeLightPhase = (
  observer: Observer,
  instantMs: number,
): LightPhase => {
  const { geometricAltitudeDeg } = computePosition('sun', observer, instantMs);
  const threshold = PHASE_THRESHOLDS.find(
    ({ altitudeDeg }) => geometricAltitudeDeg >= altitudeDeg,
  );
  return threshold?.lightPhase ?? 'dark';
};

/** Returns consecutive bands that cover `interval` exactly. */
export const findLightBands = (
  observer: Observer,
  interval: Interval,
): LightBand[] => {
  const crossingTimesMs = PHASE_THRESHOLDS.flatMap((threshold) =>
    findCrossings('sun', observer, threshold, interval),
  )
    .map(({ instantMs }) => instantMs)
    .filter((instantMs) => instantMs > interval.startMs)
    .sort((firstMs, secondMs) => firstMs - secondMs);

  return [interval.startMs, ...crossingTimesMs].map((startMs, index) => {
    const band = { startMs, endMs: crossingTimesMs[index] ?? interval.endMs };
    return {
      ...band,
      lightPhase: computeLightPhase(observer, getMidpointMs(band)),
    };
  });
};
