import { computePosition } from '@/astronomy';
import { i18n } from '@/i18n';
import type { Site } from '@/types/location';

import { getDay } from '../almanac';
import { addDays } from '../date';
import { formatAzimuth, formatTimeFromDate, type TimeFormat } from '../format';

export interface DailyEventsText {
  /** In chronological order. `detail` is the bearing of a rise or set. */
  rows: { label: string; value: string; detail?: string }[];
  /** Explains an absent rise or set. */
  note: string | null;
}

/** Returns the sunset that ends the evening of `date` if it falls after midnight. */
const listLateSunsetsMs = (site: Site, date: string): number[] => {
  if (getDay(site, date).sun.allDayState) return [];
  const { riseTimesMs, setTimesMs } = getDay(site, addDays(date, 1)).sun;
  return setTimesMs.filter((setMs) =>
    riseTimesMs.every((riseMs) => setMs < riseMs),
  );
};

export const describeDailyEvents = (
  body: 'sun' | 'moon',
  site: Site,
  date: string,
  timeFormat: TimeFormat,
): DailyEventsText => {
  const events = getDay(site, date)[body];
  const isSun = body === 'sun';
  const setTimesMs = [
    ...events.setTimesMs,
    ...(isSun ? listLateSunsetsMs(site, date) : []),
  ];

  const rows = (
    [
      ['rise', events.riseTimesMs],
      ['solarNoon', isSun ? events.transitTimesMs : []],
      ['set', setTimesMs],
    ] as const
  )
    .flatMap(([kind, timesMs]) =>
      timesMs.map((instantMs) => ({ kind, instantMs })),
    )
    .sort((first, second) => first.instantMs - second.instantMs)
    .map(({ kind, instantMs }) => ({
      label: i18n.t(`plan.${kind}`),
      value: formatTimeFromDate(instantMs, date, timeFormat),
      detail:
        kind === 'solarNoon'
          ? undefined
          : formatAzimuth(computePosition(body, site, instantMs).azimuthDeg, 0),
    }));

  if (events.allDayState)
    return { rows, note: i18n.t(`plan.${body}.${events.allDayState}AllDay`) };
  if (events.riseTimesMs.length === 0)
    return { rows, note: i18n.t(`plan.${body}.noRise`) };
  if (setTimesMs.length === 0)
    return { rows, note: i18n.t(`plan.${body}.noSet`) };
  return { rows, note: null };
};
