import { getDay } from '@/helpers/almanac';
import { DAY_MS, roundToMinute } from '@/helpers/duration';
import { formatDuration, formatTime, type TimeFormat } from '@/helpers/format';
import { findNextOpportunity, type Opportunity } from '@/helpers/opportunity';
import { getLocalDate } from '@/helpers/timezone';
import { i18n } from '@/i18n';
import type { Site } from '@/types/location';

import {
  findNextLightBand,
  findNextSunEvents,
  type SunEvent,
} from './next-events';
import { formatEventDate, formatPeriod, isOpenEnded } from './time-text';

export type EventKind = Opportunity['kind'] | SunEvent['kind'];

export interface EventText {
  kind: EventKind;
  label: string;
  value: string;
  detail: string;
}

const getEventName = (kind: EventKind): string =>
  i18n.t(`watch.events.${kind}`);

/** "Sun up all day" or "Sun down all day"; null if the sun rises or sets today. */
export const describePolarState = (
  site: Site,
  instantMs: number,
): string | null => {
  const { sun } = getDay(site, getLocalDate(instantMs, site.timezone));
  return sun.allDayState && i18n.t(`plan.sun.${sun.allDayState}AllDay`);
};

/** Describes the next sunrise and sunset, in chronological order. */
export const describeSunEvents = (
  site: Site,
  instantMs: number,
  timeFormat: TimeFormat,
): EventText[] =>
  findNextSunEvents(site, instantMs).map((event) => ({
    kind: event.kind,
    label: getEventName(event.kind),
    value: formatTime(event.instantMs, timeFormat),
    detail: formatEventDate(event.instantMs, instantMs, site.timezone),
  }));

/** Describes the current or next golden hour and blue hour, earliest first. */
export const describeLightBands = (
  site: Site,
  instantMs: number,
  timeFormat: TimeFormat,
): EventText[] =>
  (['golden', 'blue'] as const)
    .map((kind) => {
      const band = findNextLightBand(kind, site, instantMs);
      const startMs = Math.max(band?.startMs ?? instantMs + DAY_MS, instantMs);
      return { kind, band, startMs };
    })
    .sort((first, second) => first.startMs - second.startMs)
    .map(({ kind, band, startMs }) => ({
      kind,
      label: getEventName(kind),
      value: band
        ? formatPeriod(band, instantMs, timeFormat)
        : i18n.t('watch.none'),
      detail: band
        ? formatEventDate(startMs, instantMs, site.timezone)
        : i18n.t('watch.next24Hours'),
    }));

/**
 * Counts down to the start or end of the next golden hour, blue hour or core
 * window. Where there is none, it counts down to the next sunrise or sunset.
 */
export const describeCountdown = (
  site: Site,
  instantMs: number,
  timeFormat: TimeFormat,
): EventText => {
  const describeStart = (kind: EventKind, startMs: number, detail: string) => ({
    kind,
    label: i18n.t('watch.startsIn', { name: getEventName(kind) }),
    value: formatDuration(roundToMinute(startMs) - instantMs),
    detail,
  });

  const opportunity = findNextOpportunity(site, instantMs);
  if (opportunity) {
    const { kind, startMs, endMs } = opportunity;
    if (roundToMinute(startMs) > instantMs) {
      const times = formatPeriod(opportunity, instantMs, timeFormat);
      return describeStart(kind, startMs, times);
    }
    if (!isOpenEnded(opportunity, instantMs)) {
      return {
        kind,
        label: i18n.t('watch.inProgress', { name: getEventName(kind) }),
        value: formatDuration(roundToMinute(endMs) - instantMs),
        detail: i18n.t('watch.leftUntil', {
          time: formatTime(endMs, timeFormat),
        }),
      };
    }
  }

  const [sunEvent] = findNextSunEvents(site, instantMs);
  return describeStart(
    sunEvent.kind,
    sunEvent.instantMs,
    formatEventDate(sunEvent.instantMs, instantMs, site.timezone),
  );
};
