import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import type { PlanCardProps } from '@/components/plan/props';
import { HOUR_MS } from '@/helpers/duration';
import { formatTime } from '@/helpers/format';

import { describePolarState } from '../glance/event-text';
import { findNextSunEvents, type SunEvent } from '../glance/next-events';
import { formatNarrowTime } from '../glance/time-text';
import { FaceText } from './FaceText';

/** The face has no room for a date, so it omits events further ahead. */
const MAX_LEAD_TIME_MS = 26 * HOUR_MS;

/** At this size the sunrise and sunset icons look alike. */
const ARROW_ICONS: Record<SunEvent['kind'], IconName> = {
  sunrise: 'arrow-expand-up',
  sunset: 'arrow-collapse-down',
};

export const FaceSunTimes = ({
  site,
  instantMs,
  timeFormat,
}: PlanCardProps) => {
  const { t } = useTranslation();
  const polarState = describePolarState(site, instantMs);
  if (polarState !== null) return <FaceText>{polarState}</FaceText>;

  const events = findNextSunEvents(site, instantMs).filter(
    (event) => event.instantMs - instantMs < MAX_LEAD_TIME_MS,
  );
  return (
    <View className="h-4 flex-row gap-2">
      {events.map((event) => (
        <View
          key={event.kind}
          accessible
          aria-label={`${t(`watch.events.${event.kind}`)}, ${formatTime(event.instantMs, timeFormat)}`}
          className="flex-row items-center gap-0.5"
        >
          <Icon name={ARROW_ICONS[event.kind]} size={12} color="sun" />
          <FaceText>{formatNarrowTime(event.instantMs, timeFormat)}</FaceText>
        </View>
      ))}
    </View>
  );
};
