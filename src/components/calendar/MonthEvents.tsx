import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatEventName,
  formatEventTime,
} from '@/helpers/calendar/event-text';
import { getSkyEvents } from '@/helpers/calendar/sky-events';
import { listMonthDates } from '@/helpers/date';
import type { TimeFormat } from '@/helpers/format';
import type { Site } from '@/types/location';

import { SectionHeader } from '../SectionHeader';
import { EventIcon } from './EventIcon';
import { NightRow } from './NightRow';

interface MonthEventsProps {
  site: Site;
  month: string;
  timeFormat: TimeFormat;
  onSelect: (date: string) => void;
}

export const MonthEvents = ({
  site,
  month,
  timeFormat,
  onSelect,
}: MonthEventsProps) => {
  const { t } = useTranslation();
  return (
    <View testID="sky-events" className="gap-1.5">
      <SectionHeader title={t('calendar.events.title')} />
      {listMonthDates(month).flatMap((date) =>
        getSkyEvents(site, date).map((event) => (
          <NightRow
            key={`${date} ${event.type}`}
            date={date}
            title={formatEventName(event)}
            subtitle={formatEventTime(event, timeFormat)}
            accessory={<EventIcon event={event} size={22} />}
            onSelect={onSelect}
          />
        )),
      )}
    </View>
  );
};
