import * as Engine from 'astronomy-engine';

import { MINUTE_MS, SECOND_MS } from '@/helpers/duration';
import { createRange, normalizeSignedDegrees, toDegrees } from '@/helpers/math';

import { createHorizonRotation, toEquatorialVector } from './fixed-stars';
import { toHorizontalCoordinates } from './horizon';
import { containsInstant, getDurationMs, getMidpointMs } from './intervals';
import type { Night } from './night';
import { findRoot } from './root-finding';
import type { HorizontalCoordinates, Interval, Observer } from './types';

/**
 * From the working list in the 2026 calendar of the International Meteor
 * Organization. Angles are J2000, and `solarLongitudeDeg` is that of the peak.
 */
const METEOR_SHOWERS = [
  {
    name: 'quadrantids',
    solarLongitudeDeg: 283.15,
    radiant: toEquatorialVector(230, 49),
    zenithalHourlyRate: 80,
  },
  {
    name: 'lyrids',
    solarLongitudeDeg: 32.32,
    radiant: toEquatorialVector(271, 34),
    zenithalHourlyRate: 18,
  },
  {
    name: 'etaAquariids',
    solarLongitudeDeg: 45.5,
    radiant: toEquatorialVector(338, -1),
    zenithalHourlyRate: 50,
  },
  {
    name: 'deltaAquariids',
    solarLongitudeDeg: 128,
    radiant: toEquatorialVector(340, -16),
    zenithalHourlyRate: 25,
  },
  {
    name: 'perseids',
    solarLongitudeDeg: 140,
    radiant: toEquatorialVector(48, 58),
    zenithalHourlyRate: 100,
  },
  {
    name: 'orionids',
    solarLongitudeDeg: 208,
    radiant: toEquatorialVector(95, 16),
    zenithalHourlyRate: 20,
  },
  {
    name: 'leonids',
    solarLongitudeDeg: 235.27,
    radiant: toEquatorialVector(152, 22),
    zenithalHourlyRate: 15,
  },
  {
    name: 'geminids',
    solarLongitudeDeg: 262.2,
    radiant: toEquatorialVector(112, 33),
    zenithalHourlyRate: 150,
  },
  {
    name: 'ursids',
    solarLongitudeDeg: 270.7,
    radiant: toEquatorialVector(217, 76),
    zenithalHourlyRate: 10,
  },
] as const;

const SAMPLE_STEP_MS = 10 * MINUTE_MS;
const EQUATOR_TO_ECLIPTIC = Engine.Rotation_EQJ_ECL();

export type MeteorShower = (typeof METEOR_SHOWERS)[number];

export interface MeteorPeak {
  shower: MeteorShower;
  instantMs: number;
}

interface RadiantPosition extends HorizontalCoordinates {
  instantMs: number;
}

export interface MeteorConditions {
  /**
   * The highest position during darkness, or the position at midnight in a
   * night without darkness. Null if that is below the horizon.
   */
  highestRadiant: RadiantPosition | null;
  /** Dark time with the radiant up and moon interference, to 10 minutes. */
  moonlitMs: number;
  /** Dark time with the radiant up and no moon interference, to 10 minutes. */
  moonlessMs: number;
}

/** The longitude of date would put the peaks of 2027 nine hours early. */
const computeJ2000SolarLongitudeDeg = (instantMs: number): number => {
  const earth = Engine.RotateVector(
    EQUATOR_TO_ECLIPTIC,
    Engine.HelioVector(Engine.Body.Earth, new Date(instantMs)),
  );
  return toDegrees(Math.atan2(-earth.y, -earth.x));
};

/** Returns the shower that peaks within `interval`, which is under a week long. */
export const findMeteorPeak = ({
  startMs,
  endMs,
}: Interval): MeteorPeak | null => {
  const startLongitudeDeg = computeJ2000SolarLongitudeDeg(startMs);
  const toProgressDeg = (longitudeDeg: number) =>
    normalizeSignedDegrees(longitudeDeg - startLongitudeDeg);
  const computeProgressDeg = (instantMs: number) =>
    toProgressDeg(computeJ2000SolarLongitudeDeg(instantMs));
  const endProgressDeg = computeProgressDeg(endMs);

  for (const shower of METEOR_SHOWERS) {
    const peakProgressDeg = toProgressDeg(shower.solarLongitudeDeg);
    if (peakProgressDeg >= 0 && peakProgressDeg < endProgressDeg) {
      const peakMs = findRoot(
        (instantMs) => computeProgressDeg(instantMs) - peakProgressDeg,
        { input: startMs, output: -peakProgressDeg },
        { input: endMs, output: endProgressDeg - peakProgressDeg },
        SECOND_MS,
      );
      return { shower, instantMs: Math.round(peakMs) };
    }
  }
  return null;
};

const listSampleTimesMs = (interval: Interval): number[] =>
  createRange(Math.ceil(getDurationMs(interval) / SAMPLE_STEP_MS)).map(
    (index) => interval.startMs + index * SAMPLE_STEP_MS,
  );

export const computeMeteorConditions = (
  { radiant }: MeteorShower,
  observer: Observer,
  { interval, darkIntervals, moonInterferenceIntervals }: Night,
): MeteorConditions => {
  const listUpPositions = (timesMs: number[]): RadiantPosition[] =>
    timesMs
      .map((instantMs) => ({
        instantMs,
        ...toHorizontalCoordinates(
          createHorizonRotation(observer, instantMs)(radiant),
        ),
      }))
      .filter(({ altitudeDeg }) => altitudeDeg > 0);

  if (darkIntervals.length === 0) {
    const [highestRadiant = null] = listUpPositions([getMidpointMs(interval)]);
    return { highestRadiant, moonlitMs: 0, moonlessMs: 0 };
  }

  const positions = listUpPositions(
    darkIntervals.flatMap(listSampleTimesMs),
  ).sort((first, second) => second.altitudeDeg - first.altitudeDeg);
  const moonlitCount = positions.filter(({ instantMs }) =>
    moonInterferenceIntervals.some((moonlit) =>
      containsInstant(moonlit, instantMs),
    ),
  ).length;
  return {
    highestRadiant: positions[0] ?? null,
    moonlitMs: moonlitCount * SAMPLE_STEP_MS,
    moonlessMs: (positions.length - moonlitCount) * SAMPLE_STEP_MS,
  };
};
