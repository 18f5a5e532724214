import { findPrincipalPhase } from '@/astronomy';
import {
  type Eclipse,
  findLunarEclipse,
  findSolarEclipse,
} from '@/astronomy/eclipses';
import {
  computeMeteorConditions,
  findMeteorPeak,
  type MeteorConditions,
  type MeteorPeak,
} from '@/astronomy/meteor-showers';
import type { Site } from '@/types/location';

import { cacheBySiteAndDate, getNight } from '../almanac';
import { getDayInterval } from '../timezone';

const MAX_CACHED_DATE_COUNT = 400;

export interface MoonEvent {
  type: 'moon';
  phase: 'new' | 'full';
  instantMs: number;
}

export interface EclipseEvent extends Eclipse {
  type: 'eclipse';
}

export interface MeteorEvent extends MeteorPeak, MeteorConditions {
  type: 'meteors';
}

export type SkyEvent = EclipseEvent | MeteorEvent | MoonEvent;

/** Returns the new or full moon whose instant is on the local `date`. */
export const findMoonEvent = (
  date: string,
  timezone: string,
): MoonEvent | null => {
  const phase = findPrincipalPhase(getDayInterval(date, timezone));
  return phase?.name === 'new' || phase?.name === 'full'
    ? { type: 'moon', phase: phase.name, instantMs: phase.instantMs }
    : null;
};

const findMeteorEvent = (site: Site, date: string): MeteorEvent | null => {
  const night = getNight(site, date);
  const peak = findMeteorPeak(night.interval);
  if (!peak) return null;
  return {
    type: 'meteors',
    ...peak,
    ...computeMeteorConditions(peak.shower, site, night),
  };
};

const findEclipseOfNight = (site: Site, date: string): Eclipse | null => {
  const phase = findPrincipalPhase(getNight(site, date).interval);
  return phase?.name === 'full'
    ? findLunarEclipse(site, phase.instantMs)
    : null;
};

/**
 * Returns the events of `date`, rarest first. A lunar eclipse or a meteor peak
 * belongs to its night, and a moon phase or a solar eclipse to its local date.
 */
export const getSkyEvents = cacheBySiteAndDate((site, date): SkyEvent[] => {
  const moonEvent = findMoonEvent(date, site.timezone);
  const eclipse =
    moonEvent?.phase === 'new'
      ? findSolarEclipse(site, moonEvent.instantMs)
      : findEclipseOfNight(site, date);
  const eclipseEvent: EclipseEvent | null = eclipse && {
    type: 'eclipse',
    ...eclipse,
  };
  return [eclipseEvent, findMeteorEvent(site, date), moonEvent].filter(
    (event) => event !== null,
  );
}, MAX_CACHED_DATE_COUNT);
