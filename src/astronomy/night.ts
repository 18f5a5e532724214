import { MINUTE_MS } from '@/helpers/duration';

import { partitionByAltitude } from './crossings';
import { HORIZON_THRESHOLDS } from './events';
import { findTransitTimesMs } from './hour-angle';
import {
  containsInstant,
  getMidpointMs,
  intersectIntervals,
  sumDurationsMs,
} from './intervals';
import { DARK_SUN_ALTITUDE_DEG } from './light';
import { computeIlluminatedFraction } from './moon-phase';
import { computePosition } from './position';
import { computeScoreParts, type ScoreParts } from './score';
import type { Interval, Observer } from './types';

const DARK_THRESHOLD = { altitudeDeg: DARK_SUN_ALTITUDE_DEG };
const CORE_THRESHOLD = { altitudeDeg: 5 };
const MIN_INTERFERING_ILLUMINATED_FRACTION = 0.1;

export type NoCoreReason =
  /** The sun stays above −18°. */
  | 'noDarkness'
  /** The core stays below 5° at this latitude. */
  | 'coreTooLow'
  /** The core is above 5° only outside darkness. */
  | 'outOfSeason'
  /** The moon is up and at least 10% lit. */
  | 'moonlight';

export interface CorePeak {
  instantMs: number;
  geometricAltitudeDeg: number;
}

export interface Night {
  interval: Interval;
  darkIntervals: Interval[];
  /** The value at the midpoint of `interval`. */
  moonIlluminatedFraction: number;
  /** Counted within darkness, at any illumination. */
  moonUpMinutes: number;
  moonInterferenceIntervals: Interval[];
  coreVisibleIntervals: Interval[];
  coreVisibleMs: number;
  /** The core's maximum during darkness; null without darkness. */
  corePeak: CorePeak | null;
  /** Every reason that applies; empty if the core is visible. */
  noCoreReasons: NoCoreReason[];
  scoreParts: ScoreParts;
  /** An integer from 0 to 100. */
  score: number;
}

const findCorePeak = (
  observer: Observer,
  darkIntervals: Interval[],
): CorePeak | null => {
  let peak: CorePeak | null = null;
  for (const dark of darkIntervals) {
    const transitTimesMs = findTransitTimesMs('core', observer, dark);
    const candidateTimesMs =
      transitTimesMs.length > 0 ? transitTimesMs : [dark.startMs, dark.endMs];
    for (const instantMs of candidateTimesMs) {
      const { geometricAltitudeDeg } = computePosition(
        'core',
        observer,
        instantMs,
      );
      if (!peak || geometricAltitudeDeg > peak.geometricAltitudeDeg) {
        peak = { instantMs, geometricAltitudeDeg };
      }
    }
  }
  return peak;
};

interface NightConditions {
  darkIntervals: Interval[];
  coreHighIntervals: Interval[];
  moonlitIntervals: Interval[];
}

const listNoCoreReasons = (
  { darkIntervals, coreHighIntervals, moonlitIntervals }: NightConditions,
  midnightMs: number,
): NoCoreReason[] => {
  const hasDarkness = darkIntervals.length > 0;
  const overlapsDarkness = (intervals: Interval[]) =>
    intersectIntervals(darkIntervals, intervals).length > 0;
  const isMoonlit = hasDarkness
    ? overlapsDarkness(moonlitIntervals)
    : moonlitIntervals.some((moonlit) => containsInstant(moonlit, midnightMs));

  const reasons: NoCoreReason[] = [];
  if (!hasDarkness) reasons.push('noDarkness');
  if (coreHighIntervals.length === 0) {
    reasons.push('coreTooLow');
  } else if (hasDarkness && !overlapsDarkness(coreHighIntervals)) {
    reasons.push('outOfSeason');
  }
  if (isMoonlit) reasons.push('moonlight');
  return reasons;
};

/** Evaluates the night `interval`, which runs from local noon to local noon. */
export const computeNight = (observer: Observer, interval: Interval): Night => {
  const midnightMs = getMidpointMs(interval);
  const sun = partitionByAltitude('sun', observer, DARK_THRESHOLD, interval);
  const core = partitionByAltitude('core', observer, CORE_THRESHOLD, interval);
  const moon = partitionByAltitude(
    'moon',
    observer,
    HORIZON_THRESHOLDS.moon,
    interval,
  );

  const moonIlluminatedFraction = computeIlluminatedFraction(midnightMs);
  const isMoonBright =
    moonIlluminatedFraction >= MIN_INTERFERING_ILLUMINATED_FRACTION;
  const moonlitIntervals = isMoonBright ? moon.above : [];
  const moonlessIntervals = isMoonBright ? moon.below : [interval];

  const darkIntervals = sun.below;
  const moonUpMs = sumDurationsMs(
    intersectIntervals(darkIntervals, moon.above),
  );
  const moonInterferenceIntervals = intersectIntervals(
    darkIntervals,
    moonlitIntervals,
  );
  const coreVisibleIntervals = intersectIntervals(
    intersectIntervals(darkIntervals, core.above),
    moonlessIntervals,
  );
  const coreVisibleMs = sumDurationsMs(coreVisibleIntervals);
  const corePeak = findCorePeak(observer, darkIntervals);
  const scoreParts = computeScoreParts({
    darkMs: sumDurationsMs(darkIntervals),
    coreVisibleMs,
    moonInterferenceMs: sumDurationsMs(moonInterferenceIntervals),
    corePeakAltitudeDeg: corePeak?.geometricAltitudeDeg ?? 0,
  });
  const conditions = {
    darkIntervals,
    coreHighIntervals: core.above,
    moonlitIntervals,
  };

  return {
    interval,
    darkIntervals,
    moonIlluminatedFraction,
    moonUpMinutes: Math.round(moonUpMs / MINUTE_MS),
    moonInterferenceIntervals,
    coreVisibleIntervals,
    coreVisibleMs,
    corePeak,
    noCoreReasons:
      coreVisibleMs > 0 ? [] : listNoCoreReasons(conditions, midnightMs),
    scoreParts,
    score: Math.round(
      scoreParts.visibility + scoreParts.moon + scoreParts.height,
    ),
  };
};

export const hasVisibleCore = (night: Night): boolean =>
  night.coreVisibleMs > 0;
