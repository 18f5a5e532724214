import {
  computeLightPhase,
  computeMoonPhase,
  findMoonPhaseName,
} from '@/astronomy';
import { i18n } from '@/i18n';
import type { Site } from '@/types/location';
import type { ClockFormat } from '@/types/settings';
import type { ShotDraft } from '@/types/shot';

import { toUtcMidnightMs } from '../date';
import { DAY_MS } from '../duration';
import {
  formatCoordinates,
  formatDate,
  formatDuration,
  formatPercent,
  formatTime,
  formatUtcOffset,
  joinFacts,
} from '../format';
import { getDayInterval, getLocalDate } from '../timezone';

/** "Thu 20 May 2027 · 20:34", in the shot's own time zone. */
export const formatShotTime = (
  { instantMs, site: { timezone } }: ShotDraft,
  clockFormat: ClockFormat,
): string =>
  joinFacts(
    formatDate(getLocalDate(instantMs, timezone)),
    formatTime(instantMs, { timezone, clockFormat }),
  );

/** "In 8 days", "Now" or "2 h 5 min ago". Days are calendar days at the site. */
export const formatCountdown = (
  { instantMs, site }: ShotDraft,
  nowMs: number,
): string => {
  if (instantMs === nowMs) return i18n.t('shots.countdown.now');
  const toDateMs = (timeMs: number) =>
    toUtcMidnightMs(getLocalDate(timeMs, site.timezone));
  const dateGapMs = Math.abs(toDateMs(instantMs) - toDateMs(nowMs));
  const duration = formatDuration(
    dateGapMs > DAY_MS ? dateGapMs : Math.abs(instantMs - nowMs),
  );
  return i18n.t(`shots.countdown.${instantMs > nowMs ? 'future' : 'past'}`, {
    duration,
  });
};

/** "Waxing gibbous · 93%" */
export const describeMoon = ({ timezone }: Site, instantMs: number): string => {
  const day = getDayInterval(getLocalDate(instantMs, timezone), timezone);
  return joinFacts(
    i18n.t(`common.moonPhases.${findMoonPhaseName(day)}`),
    formatPercent(computeMoonPhase(instantMs).illuminatedFraction),
  );
};

/** Names the UTC offset, because the reader can be in another time zone. */
export const createShareText = (
  shot: ShotDraft,
  clockFormat: ClockFormat,
): string => {
  const { title, notes, instantMs, site } = shot;
  const facts = [
    title,
    `${formatShotTime(shot, clockFormat)} (${formatUtcOffset(instantMs, site.timezone)})`,
    joinFacts(site.name, formatCoordinates(site)),
    i18n.t(`common.lightPhases.${computeLightPhase(site, instantMs)}`),
  ].join('\n');
  return notes === '' ? facts : `${facts}\n\n${notes}`;
};
