import {
  computePosition,
  getDurationMs,
  type HorizontalCoordinates,
  type Observer,
} from '@/astronomy';
import { i18n } from '@/i18n';

import { roundToMinute } from '../duration';
import {
  formatAngle,
  formatBearing,
  formatDuration,
  formatPercent,
  formatShortWeekday,
  formatTime,
  formatTimeRange,
  type TimeFormat,
} from '../format';
import { clamp } from '../math';
import { getLocalDate } from '../timezone';
import type { EclipseEvent, MeteorEvent, SkyEvent } from './sky-events';

/** A partial eclipse must not round to 0% or to 100%. */
const MIN_PARTIAL_FRACTION = 0.01;
const MAX_PARTIAL_FRACTION = 0.99;

export const formatEventName = (event: SkyEvent): string => {
  switch (event.type) {
    case 'moon':
      return i18n.t(`common.moonPhases.${event.phase}`);
    case 'meteors':
      return i18n.t(`calendar.meteors.names.${event.shower.name}`);
    case 'eclipse':
      return i18n.t(`calendar.eclipse.names.${event.body}`, {
        kind: i18n.t(`calendar.eclipse.kinds.${event.deepestPhase.kind}`),
      });
  }
};

/** Includes the weekday, because a night spans two dates. */
export const formatEventTime = (
  event: SkyEvent,
  timeFormat: TimeFormat,
): string => {
  const formatLocalWeekday = (instantMs: number) =>
    formatShortWeekday(
      getLocalDate(roundToMinute(instantMs), timeFormat.timezone),
    );

  if (event.type === 'eclipse') {
    return `${formatLocalWeekday(event.interval.startMs)} ${formatTimeRange(event.interval, timeFormat)}`;
  }
  const time = `${formatLocalWeekday(event.instantMs)} ${formatTime(event.instantMs, timeFormat)}`;
  return event.type === 'meteors'
    ? i18n.t('calendar.meteors.peak', { time })
    : time;
};

/** A body on the horizon has its centre just below it, and reads 0°. */
const formatSkyPosition = ({
  altitudeDeg,
  azimuthDeg,
}: HorizontalCoordinates): string =>
  i18n.t('calendar.events.position', {
    altitude: formatAngle(Math.max(altitudeDeg, 0), 0),
    bearing: formatBearing(azimuthDeg),
  });

const describeSkyBrightness = ({
  moonlitMs,
  moonlessMs,
}: MeteorEvent): string => {
  if (moonlitMs + moonlessMs === 0)
    return i18n.t('night.noCoreReasons.noDarkness');
  if (moonlitMs === 0) return i18n.t('calendar.meteors.moonless');
  if (moonlessMs === 0) return i18n.t('calendar.meteors.moonlit');
  return i18n.t('calendar.meteors.partlyMoonlit', {
    duration: formatDuration(moonlessMs),
  });
};

const describeMeteors = (
  event: MeteorEvent,
  timeFormat: TimeFormat,
): string[] => {
  const { highestRadiant, shower } = event;
  if (!highestRadiant) return [i18n.t('calendar.meteors.radiantDown')];
  return [
    i18n.t('calendar.meteors.radiant', {
      position: formatSkyPosition(highestRadiant),
      time: formatTime(highestRadiant.instantMs, timeFormat),
    }),
    describeSkyBrightness(event),
    i18n.t('calendar.meteors.rate', { rate: shower.zenithalHourlyRate }),
  ];
};

const describeEclipse = (
  { body, interval, deepestPhase, peakMs, obscuredFraction }: EclipseEvent,
  observer: Observer,
  timeFormat: TimeFormat,
): string[] => {
  const { kind } = deepestPhase;
  const sentences: string[] = [
    i18n.t('calendar.eclipse.peak', {
      time: formatTime(peakMs, timeFormat),
      position: formatSkyPosition(computePosition(body, observer, peakMs)),
    }),
  ];
  if (getDurationMs(deepestPhase.interval) < getDurationMs(interval)) {
    sentences.push(
      i18n.t('calendar.eclipse.phase', {
        kind: i18n.t(`calendar.eclipse.kinds.${kind}`),
        times: formatTimeRange(deepestPhase.interval, timeFormat),
      }),
    );
  }
  if (obscuredFraction === null) {
    sentences.push(i18n.t('calendar.eclipse.peakHidden'));
  } else if (kind === 'partial' || kind === 'annular') {
    const fraction = clamp(
      obscuredFraction,
      MIN_PARTIAL_FRACTION,
      MAX_PARTIAL_FRACTION,
    );
    sentences.push(
      i18n.t(`calendar.eclipse.coverage.${body}`, {
        percent: formatPercent(fraction),
      }),
    );
  }
  if (kind === 'penumbral') sentences.push(i18n.t('calendar.eclipse.subtle'));
  if (body === 'sun') sentences.push(i18n.t('calendar.eclipse.safety'));
  return sentences;
};

/** Says how `event` looks from `observer`. Null for a moon phase. */
export const describeEventConditions = (
  event: SkyEvent,
  observer: Observer,
  timeFormat: TimeFormat,
): string | null => {
  switch (event.type) {
    case 'moon':
      return null;
    case 'meteors':
      return describeMeteors(event, timeFormat).join(' ');
    case 'eclipse':
      return describeEclipse(event, observer, timeFormat).join(' ');
  }
};
