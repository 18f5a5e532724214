import {
  computeLightPhase,
  computePosition,
  getMidpointMs,
  hasVisibleCore,
  type Interval,
  type Night,
} from '@/astronomy';
import { i18n } from '@/i18n';
import type { Site } from '@/types/location';

import { DAY_MS, HOUR_MS, roundToMinute } from '../duration';
import {
  formatBearing,
  formatDuration,
  formatNightName,
  formatNoCoreReasons,
  formatTime,
  formatTimeRange,
  formatTimeRanges,
  formatTotalDuration,
  joinFacts,
  type TimeFormat,
} from '../format';
import { findNextOpportunity } from '../opportunity';

export interface HeadlineText {
  title: string;
  subtitle: string;
}

const describeCoreDuration = ({
  coreVisibleIntervals,
  moonInterferenceIntervals,
}: Night): string => {
  const duration = formatTotalDuration(coreVisibleIntervals);
  const startMs = coreVisibleIntervals[0]?.startMs;
  const endMs = coreVisibleIntervals.at(-1)?.endMs;
  if (moonInterferenceIntervals.some((moonlit) => moonlit.endMs === startMs)) {
    return i18n.t('plan.core.afterMoonset', { duration });
  }
  if (moonInterferenceIntervals.some((moonlit) => moonlit.startMs === endMs)) {
    return i18n.t('plan.core.beforeMoonrise', { duration });
  }
  return i18n.t('plan.core.inDarkness', { duration });
};

/** Gives the core's visible window, or every reason why there is none. */
export const describeCoreWindow = (
  night: Night,
  nightDate: string,
  timeFormat: TimeFormat,
): HeadlineText => {
  const nightName = formatNightName(nightDate);
  if (!hasVisibleCore(night)) {
    return {
      title: i18n.t('plan.core.notVisible'),
      subtitle: joinFacts(nightName, formatNoCoreReasons(night)),
    };
  }
  return {
    title: i18n.t('plan.core.visible', {
      times: formatTimeRanges(night.coreVisibleIntervals, timeFormat),
    }),
    subtitle: joinFacts(nightName, describeCoreDuration(night)),
  };
};

/** At high latitudes a golden hour can last all night and span 90° of azimuth. */
const getFirstHourMidpointMs = ({ startMs, endMs }: Interval): number =>
  getMidpointMs({ startMs, endMs: Math.min(endMs, startMs + HOUR_MS) });

/**
 * Gives the current or next golden or blue hour, or why there is none. Returns
 * null if the core's window comes first.
 */
export const describeNextLight = (
  site: Site,
  instantMs: number,
  timeFormat: TimeFormat,
): HeadlineText | null => {
  const opportunity = findNextOpportunity(site, instantMs);
  if (!opportunity) {
    const isDaylight = computeLightPhase(site, instantMs) === 'day';
    return {
      title: i18n.t('plan.next.noneTitle'),
      subtitle: i18n.t(
        isDaylight ? 'plan.next.noneDaylight' : 'plan.next.noneDarkness',
      ),
    };
  }
  if (opportunity.kind === 'core') return null;

  const name = i18n.t(`common.lightPhases.${opportunity.kind}`);
  const untilStartMs = roundToMinute(opportunity.startMs) - instantMs;
  const untilEndMs = roundToMinute(opportunity.endMs) - instantMs;
  const sun = computePosition(
    'sun',
    site,
    untilStartMs > 0 ? getFirstHourMidpointMs(opportunity) : instantMs,
  );
  const direction = i18n.t('plan.next.sunDirection', {
    bearing: formatBearing(sun.azimuthDeg),
  });

  if (untilStartMs > 0) {
    return {
      title: i18n.t('plan.next.upcoming', {
        name,
        times: formatTimeRange(opportunity, timeFormat),
      }),
      subtitle: joinFacts(
        i18n.t('plan.next.startsIn', {
          duration: formatDuration(untilStartMs),
        }),
        direction,
      ),
    };
  }
  if (untilEndMs > DAY_MS)
    return {
      title: i18n.t('plan.next.currentAllDay', { name }),
      subtitle: direction,
    };
  return {
    title: i18n.t('plan.next.current', {
      name,
      time: formatTime(opportunity.endMs, timeFormat),
    }),
    subtitle: joinFacts(
      i18n.t('plan.next.remaining', { duration: formatDuration(untilEndMs) }),
      direction,
    ),
  };
};
