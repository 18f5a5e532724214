import { Fragment } from 'react';
import { View } from 'react-native';

import { EventStat } from '../components/EventStat';
import { RoundPage } from '../components/RoundPage';
import type { EventText } from '../glance/event-text';

interface EventsPageProps {
  testID: string;
  /** Two fit. */
  events: EventText[];
}

export const EventsPage = ({ testID, events }: EventsPageProps) => (
  <RoundPage testID={testID}>
    {/* Enlarged text takes up the space around the divider. */}
    <View className="min-h-[142px] justify-between self-stretch">
      {events.map((event, index) => (
        <Fragment key={event.kind}>
          {index > 0 && <View className="mx-4 h-px bg-outline" />}
          <EventStat {...event} />
        </Fragment>
      ))}
    </View>
  </RoundPage>
);
