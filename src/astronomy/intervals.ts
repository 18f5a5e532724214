import { roundToMinute } from '@/helpers/duration';

import type { Interval } from './types';

export const getDurationMs = ({ startMs, endMs }: Interval): number =>
  endMs - startMs;

export const getMidpointMs = ({ startMs, endMs }: Interval): number =>
  (startMs + endMs) / 2;

export const containsInstant = (
  { startMs, endMs }: Interval,
  instantMs: number,
): boolean => instantMs >= startMs && instantMs < endMs;

export const sumDurationsMs = (intervals: Interval[]): number =>
  intervals.reduce((totalMs, interval) => totalMs + getDurationMs(interval), 0);

/** Rounds each end to the minute first, so that the total agrees with displayed times. */
export const sumRoundedDurationsMs = (intervals: Interval[]): number =>
  intervals.reduce(
    (totalMs, { startMs, endMs }) =>
      totalMs + roundToMinute(endMs) - roundToMinute(startMs),
    0,
  );

export const findLongestInterval = (
  intervals: Interval[],
): Interval | undefined =>
  [...intervals].sort(
    (first, second) => getDurationMs(second) - getDurationMs(first),
  )[0];

/** Both lists, and the result, are chronological and free of overlaps. */
export const intersectIntervals = (
  firstIntervals: Interval[],
  secondIntervals: Interval[],
): Interval[] => {
  const overlaps: Interval[] = [];
  for (const first of firstIntervals) {
    for (const second of secondIntervals) {
      const startMs = Math.max(first.startMs, second.startMs);
      const endMs = Math.min(first.endMs, second.endMs);
      if (startMs < endMs) overlaps.push({ startMs, endMs });
    }
  }
  return overlaps;
};
