import { View } from 'react-native';

import type { Observer } from '@/astronomy';
import {
  describeEventConditions,
  formatEventName,
  formatEventTime,
} from '@/helpers/calendar/event-text';
import type { SkyEvent } from '@/helpers/calendar/sky-events';
import type { TimeFormat } from '@/helpers/format';

import { AppText } from '../AppText';
import { EventIcon } from './EventIcon';

interface EventCardProps {
  event: SkyEvent;
  observer: Observer;
  timeFormat: TimeFormat;
}

export const EventCard = ({ event, observer, timeFormat }: EventCardProps) => {
  const conditions = describeEventConditions(event, observer, timeFormat);
  return (
    <View className="flex-row gap-2.5 rounded-xl border border-outline p-3">
      <EventIcon event={event} size={20} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText role="heading" variant="subheading" className="shrink">
            {formatEventName(event)}
          </AppText>
          <AppText color="secondary" className="shrink">
            {formatEventTime(event, timeFormat)}
          </AppText>
        </View>
        {conditions !== null && <AppText color="muted">{conditions}</AppText>}
      </View>
    </View>
  );
};
