import {
  intersectIntervals,
  type Interval,
  type LightPhase,
} from '@/astronomy';
import { getNight } from '@/helpers/almanac';
import { listDates } from '@/helpers/date';
import { DAY_MS } from '@/helpers/duration';
import { getSurroundingLightBands } from '@/helpers/light-bands';
import {
  getLocalDate,
  getLocalTime,
  getNightDate,
  listWholeHours,
} from '@/helpers/timezone';
import type { Site } from '@/types/location';

const DEGREES_PER_HOUR = 15;

interface Arc {
  startDeg: number;
  endDeg: number;
}

/** The next 24 hours. Angles run clockwise from local noon at the top. */
export interface Ring {
  nowDeg: number;
  lightArcs: (Arc & { lightPhase: LightPhase })[];
  coreArcs: Arc[];
  hourMarks: { hour: number; angleDeg: number }[];
}

export const computeRing = (site: Site, instantMs: number): Ring => {
  const { timezone } = site;
  const interval = { startMs: instantMs, endMs: instantMs + DAY_MS };
  const now = getLocalTime(instantMs, timezone);
  const nowDeg = (now.hour - 12 + now.minute / 60) * DEGREES_PER_HOUR;

  // Angles follow elapsed time, so a clock change leaves no gap or overlap.
  const toAngleDeg = (timeMs: number) =>
    nowDeg + (360 * (timeMs - instantMs)) / DAY_MS;
  const toArcs = (intervals: Interval[]): Arc[] =>
    intersectIntervals(intervals, [interval]).map(({ startMs, endMs }) => ({
      startDeg: toAngleDeg(startMs),
      endDeg: toAngleDeg(endMs),
    }));

  return {
    nowDeg,
    lightArcs: getSurroundingLightBands(
      site,
      getLocalDate(instantMs, timezone),
    ).flatMap((band) =>
      toArcs([band]).map((arc) => ({ ...arc, lightPhase: band.lightPhase })),
    ),
    coreArcs: listDates(getNightDate(instantMs, timezone), 2).flatMap((date) =>
      toArcs(getNight(site, date).coreVisibleIntervals),
    ),
    hourMarks: listWholeHours(interval, timezone).map((wholeHour) => ({
      hour: wholeHour.hour,
      angleDeg: toAngleDeg(wholeHour.instantMs),
    })),
  };
};
