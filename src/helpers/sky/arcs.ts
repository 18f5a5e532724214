import {
  type Body,
  computePosition,
  getDurationMs,
  type Interval,
  toHorizonVector,
} from '@/astronomy';
import type { Site } from '@/types/location';

import { getDay, getNight, getTonightDate } from '../almanac';
import { createBoundedCache } from '../cache';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../duration';
import { formatTime, type TimeFormat } from '../format';
import { createRange, toRadians } from '../math';
import { getLocalDate, listWholeHours } from '../timezone';
import type { Vector } from '../vector';
import { mixDirections } from './projection';

export const ARC_STEP_MS = 15 * MINUTE_MS;

/** Half a lunar day, plus the error of the estimated transit. */
const HALF_MOON_PASS_MS = 13 * HOUR_MS;
const MAX_CACHED_ARC_COUNT = 24;

/** The part of a body's path that is above the horizon. */
export interface Arc {
  segments: { start: Vector; end: Vector }[];
  /** `labelSide` lies just inside the arc, at a right angle to it. */
  hourMarks: {
    direction: Vector;
    labelSide: Vector;
    hour: number;
    label: string;
  }[];
}

/** A calendar day would cut the moon's arc in two at midnight. */
const getNearestMoonPass = (site: Site, instantMs: number): Interval => {
  const { x, y, z } = toHorizonVector(computePosition('moon', site, instantMs));
  const latitudeRad = toRadians(site.lat);
  const hourAngleRad = Math.atan2(
    -x,
    z * Math.cos(latitudeRad) - y * Math.sin(latitudeRad),
  );
  const transitMs = instantMs - (hourAngleRad / (2 * Math.PI)) * DAY_MS;
  const transitHourMs = Math.round(transitMs / HOUR_MS) * HOUR_MS;
  return {
    startMs: transitHourMs - HALF_MOON_PASS_MS,
    endMs: transitHourMs + HALF_MOON_PASS_MS,
  };
};

const getArcInterval = (
  body: Body,
  site: Site,
  instantMs: number,
): Interval => {
  switch (body) {
    case 'sun':
      return getDay(site, getLocalDate(instantMs, site.timezone)).interval;
    case 'moon':
      return getNearestMoonPass(site, instantMs);
    case 'core':
      return getNight(site, getTonightDate(site, instantMs)).interval;
  }
};

const clipToSky = (start: Vector, end: Vector): Arc['segments'] => {
  if (start.z <= 0 && end.z <= 0) return [];
  if (start.z > 0 && end.z > 0) return [{ start, end }];
  const crossing = mixDirections(start, end, start.z / (start.z - end.z));
  return [start.z > 0 ? { start, end: crossing } : { start: crossing, end }];
};

const computeArc = (
  body: Body,
  site: Site,
  interval: Interval,
  timeFormat: TimeFormat,
): Arc => {
  const computeDirection = (instantMs: number) =>
    toHorizonVector(computePosition(body, site, instantMs));
  const lowerPole = toHorizonVector({
    azimuthDeg: site.lat < 0 ? 0 : 180,
    altitudeDeg: -Math.abs(site.lat),
  });
  const stepCount = Math.round(getDurationMs(interval) / ARC_STEP_MS);
  const samples = createRange(stepCount + 1).map((index) =>
    computeDirection(interval.startMs + index * ARC_STEP_MS),
  );

  return {
    segments: samples.flatMap((start, index) => {
      const end = samples[index + 1];
      return end ? clipToSky(start, end) : [];
    }),
    hourMarks: listWholeHours(interval, site.timezone).flatMap(
      ({ instantMs, hour }) => {
        const direction = computeDirection(instantMs);
        if (direction.z <= 0) return [];
        const labelSide = mixDirections(direction, lowerPole, 0.01);
        return [
          {
            direction,
            labelSide,
            hour,
            label: formatTime(instantMs, timeFormat),
          },
        ];
      },
    ),
  };
};

const getCachedArc = createBoundedCache<string, Arc>(MAX_CACHED_ARC_COUNT);

/** Returns the sun's arc of the day, the moon's nearest or the core's of the night. */
export const getArc = (
  body: Body,
  site: Site,
  instantMs: number,
  timeFormat: TimeFormat,
): Arc => {
  const interval = getArcInterval(body, site, instantMs);
  return getCachedArc(
    `${body} ${site.lat} ${site.lon} ${site.timezone} ${interval.startMs} ${timeFormat.clockFormat}`,
    () => computeArc(body, site, interval, timeFormat),
  );
};
