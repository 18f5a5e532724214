import { i18n } from '@/i18n';

import { formatUtcOffset, joinFacts } from '../format';
import { normalizeSearchText } from '../search';
import { listTimezones } from '../timezone';
import type { Searchable } from './word-search';

export interface TimezoneEntry extends Searchable {
  timezone: string;
}

/** Leaves out legacy aliases such as "EST5EDT" and "US/Pacific". */
const LISTED_TIMEZONE =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^Etc\/GMT([+-][1-9]\d?)?$/;

/** "UTC", "UTC−6", "gmt -06:00", "+5:45" or "UTC+5.5". */
const OFFSET_QUERY =
  /^(?:utc|gmt)? ?([+−–-])? ?(?:(\d\d?(?:\.7?5)?):?(\d\d)?)?$/i;

/** The sign in such a name is inverted ("Etc/GMT+3" is UTC−3), so it is never shown. */
const isFixedOffset = (timezone: string): boolean =>
  timezone.startsWith('Etc/');

const formatTimezoneName = (timezone: string): string =>
  isFixedOffset(timezone)
    ? i18n.t('locations.timezone.fixedOffset')
    : timezone.replace(/_/g, ' ');

export const splitTimezoneName = (timezone: string) => {
  const parts = formatTimezoneName(timezone).split('/');
  return { city: parts.pop() ?? timezone, region: parts.pop() };
};

/**
 * "UTC+0 · same time as Abidjan". The city can be far away, because the
 * boundary data merges zones whose rules have been equal since 1970.
 */
export const formatTimezone = (timezone: string, nowMs: number): string =>
  joinFacts(
    formatUtcOffset(nowMs, timezone),
    isFixedOffset(timezone)
      ? i18n.t('locations.timezone.allYear')
      : i18n.t('locations.timezone.sameAs', {
          city: splitTimezoneName(timezone).city,
        }),
  );

/** Lists `selectedTimezone`, then the rest of its region, then the others. */
export const createTimezoneEntries = (
  selectedTimezone: string | null,
): TimezoneEntry[] => {
  const selectedRegion = selectedTimezone?.split('/')[0];
  const timezones = listTimezones().filter((name) =>
    LISTED_TIMEZONE.test(name),
  );
  const orderedTimezones = new Set([
    ...(selectedTimezone ? [selectedTimezone] : []),
    ...timezones.filter((name) => name.split('/')[0] === selectedRegion),
    ...timezones,
  ]);
  return Array.from(orderedTimezones, (timezone) => ({
    timezone,
    searchText: normalizeSearchText(formatTimezoneName(timezone)),
  }));
};

/** Returns minutes east of UTC, or null if `query` is not an offset. */
export const parseOffsetQuery = (query: string): number | null => {
  const [match, sign = '+', hours = 0, minutes = 0] =
    OFFSET_QUERY.exec(query.trim()) ?? [];
  // `match` is '' for an empty query.
  if (!match) return null;
  const magnitudeMinutes = Number(hours) * 60 + Number(minutes);
  // Subtraction avoids −0.
  return sign === '+' ? magnitudeMinutes : 0 - magnitudeMinutes;
};
