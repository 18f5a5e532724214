// astronomy-engine's searches continue until they find an eclipse, which can be
// years later. A cheap separation test therefore precedes each search.
import * as Engine from 'astronomy-engine';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/helpers/duration';
import { clamp, createRange } from '@/helpers/math';
import { computeSeparationDeg } from '@/helpers/vector';

import { computeGeocentricVector } from './ephemeris';
import { findUpIntervals } from './events';
import { findLongestInterval, getDurationMs } from './intervals';
import { createTrack } from './position';
import type { Interval, Observer } from './types';

/** A full moon nearer to the sun than this misses the Earth's penumbra. */
const MIN_LUNAR_SEPARATION_DEG = 178.3;
/** The largest sum of both semidiameters, plus a margin for sampling. */
const MAX_SOLAR_SEPARATION_DEG = 0.58;
/** No contact of a solar eclipse is further from the new moon than this. */
const MAX_CONTACT_OFFSET_MS = 4 * HOUR_MS;
const SEPARATION_STEP_COUNT = 48;

export type EclipseKind = `${Engine.EclipseKind}`;

interface EclipsePhase {
  kind: EclipseKind;
  interval: Interval;
}

/** An eclipse regardless of the horizon. */
interface Circumstances {
  body: 'sun' | 'moon';
  /** Nested, from the whole eclipse to its deepest phase. */
  phases: EclipsePhase[];
  peakMs: number;
  obscuredFraction: number;
}

/** The part of an eclipse during which `body` is above the horizon. */
export interface Eclipse {
  body: 'sun' | 'moon';
  interval: Interval;
  deepestPhase: EclipsePhase;
  /** The greatest eclipse, or the rise or set that is nearest to it. */
  peakMs: number;
  /**
   * The share of the disc that the moon or the umbra covers at the greatest
   * eclipse; null if `body` is below the horizon then.
   */
  obscuredFraction: number | null;
}

const getTimeMs = ({ date }: Engine.AstroTime): number => date.getTime();

const createCenteredInterval = (
  centerMs: number,
  radiusMs: number,
): Interval => ({
  startMs: centerMs - radiusMs,
  endMs: centerMs + radiusMs,
});

const clipToHorizon = (
  { body, phases, peakMs, obscuredFraction }: Circumstances,
  observer: Observer,
): Eclipse | null => {
  const visiblePhases = phases.flatMap(({ kind, interval }) => {
    const upInterval = findLongestInterval(
      findUpIntervals(body, observer, interval),
    );
    return upInterval ? [{ kind, interval: upInterval }] : [];
  });
  const interval = visiblePhases[0]?.interval;
  const deepestPhase = visiblePhases.at(-1);
  if (!interval || !deepestPhase) return null;

  const visiblePeakMs = clamp(peakMs, interval.startMs, interval.endMs);
  return {
    body,
    interval,
    deepestPhase,
    peakMs: visiblePeakMs,
    obscuredFraction: visiblePeakMs === peakMs ? obscuredFraction : null,
  };
};

/** Returns the eclipse of the full moon at `fullMoonMs`, if `observer` sees one. */
export const findLunarEclipse = (
  observer: Observer,
  fullMoonMs: number,
): Eclipse | null => {
  const separationDeg = computeSeparationDeg(
    computeGeocentricVector('sun', fullMoonMs),
    computeGeocentricVector('moon', fullMoonMs),
  );
  if (separationDeg < MIN_LUNAR_SEPARATION_DEG) return null;

  const eclipse = Engine.SearchLunarEclipse(new Date(fullMoonMs - DAY_MS));
  const peakMs = getTimeMs(eclipse.peak);
  if (peakMs > fullMoonMs + DAY_MS) return null;

  const phases = [
    {
      kind: Engine.EclipseKind.Penumbral,
      semidurationMinutes: eclipse.sd_penum,
    },
    {
      kind: Engine.EclipseKind.Partial,
      semidurationMinutes: eclipse.sd_partial,
    },
    { kind: Engine.EclipseKind.Total, semidurationMinutes: eclipse.sd_total },
  ]
    .filter(({ semidurationMinutes }) => semidurationMinutes > 0)
    .map(({ kind, semidurationMinutes }) => ({
      kind,
      interval: createCenteredInterval(peakMs, semidurationMinutes * MINUTE_MS),
    }));
  return clipToHorizon(
    { body: 'moon', phases, peakMs, obscuredFraction: eclipse.obscuration },
    observer,
  );
};

const isMoonNearSun = (observer: Observer, interval: Interval): boolean => {
  const computeSunVector = createTrack('sun', observer);
  const computeMoonVector = createTrack('moon', observer);
  const stepMs = getDurationMs(interval) / SEPARATION_STEP_COUNT;
  return createRange(SEPARATION_STEP_COUNT + 1)
    .map((index) => interval.startMs + index * stepMs)
    .some(
      (instantMs) =>
        computeSeparationDeg(
          computeSunVector(instantMs),
          computeMoonVector(instantMs),
        ) < MAX_SOLAR_SEPARATION_DEG,
    );
};

const createSolarPhase = (
  kind: EclipseKind,
  start: Engine.EclipseEvent,
  end: Engine.EclipseEvent,
): EclipsePhase => ({
  kind,
  interval: { startMs: getTimeMs(start.time), endMs: getTimeMs(end.time) },
});

/**
 * Returns the eclipse by the new moon at `newMoonMs`, if `observer` sees one.
 * astronomy-engine omits an eclipse during which the sun both rises and sets.
 */
export const findSolarEclipse = (
  observer: Observer,
  newMoonMs: number,
): Eclipse | null => {
  const sunUpIntervals = findUpIntervals(
    'sun',
    observer,
    createCenteredInterval(newMoonMs, MAX_CONTACT_OFFSET_MS),
  );
  if (!sunUpIntervals.some((interval) => isMoonNearSun(observer, interval))) {
    return null;
  }

  const eclipse = Engine.SearchLocalSolarEclipse(
    new Date(newMoonMs - DAY_MS),
    new Engine.Observer(observer.lat, observer.lon, 0),
  );
  const peakMs = getTimeMs(eclipse.peak.time);
  if (peakMs > newMoonMs + DAY_MS) return null;

  const phases = [
    createSolarPhase('partial', eclipse.partial_begin, eclipse.partial_end),
  ];
  if (eclipse.total_begin && eclipse.total_end) {
    phases.push(
      createSolarPhase(eclipse.kind, eclipse.total_begin, eclipse.total_end),
    );
  }
  return clipToHorizon(
    { body: 'sun', phases, peakMs, obscuredFraction: eclipse.obscuration },
    observer,
  );
};
