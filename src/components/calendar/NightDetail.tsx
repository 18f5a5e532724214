import { memo } from 'react';
import { View } from 'react-native';

import { getNight } from '@/helpers/almanac';
import {
  describeCoreVisibility,
  listNightFacts,
} from '@/helpers/calendar/night-text';
import { getSkyEvents } from '@/helpers/calendar/sky-events';
import {
  formatNoCoreReasons,
  joinFacts,
  type TimeFormat,
} from '@/helpers/format';
import { getNightTimeline } from '@/helpers/timeline';
import type { NamedSite } from '@/types/location';

import { AppText } from '../AppText';
import { ValueRow } from '../ValueRow';
import { EventCard } from './EventCard';
import { NightChart } from './NightChart';
import { ScoreBreakdown } from './ScoreBreakdown';

interface NightDetailProps {
  site: NamedSite;
  date: string;
  timeFormat: TimeFormat;
  isCompact: boolean;
}

export const NightDetail = memo(function NightDetail({
  site,
  date,
  timeFormat,
  isCompact,
}: NightDetailProps) {
  const night = getNight(site, date);
  return (
    <View testID="night-detail" className="gap-3">
      <View className="gap-0.5">
        <AppText variant={isCompact ? 'heading' : 'title'}>
          {describeCoreVisibility(night)}
        </AppText>
        <AppText color="muted">
          {joinFacts(site.name, formatNoCoreReasons(night))}
        </AppText>
      </View>
      <NightChart
        timeline={getNightTimeline(site, date)}
        clockFormat={timeFormat.clockFormat}
      />
      <View className="gap-1.5">
        {listNightFacts(night, site, timeFormat).map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      </View>
      {getSkyEvents(site, date).map((event) => (
        <EventCard
          key={event.type}
          event={event}
          observer={site}
          timeFormat={timeFormat}
        />
      ))}
      <ScoreBreakdown scoreParts={night.scoreParts} />
    </View>
  );
});
