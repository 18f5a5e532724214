import { memo } from 'react';
import { View } from 'react-native';

import { getNight } from '@/helpers/almanac';
import {
  describeCoreVisibility,
  listNightFacts,
} from '@/helpers/calendar/night-text';
import { hasVisibleCore } from '@/helpers/calendar/ranking';
import { getSkyEvents } from '@/helpers/calendar/sky-events';
import { formatNoCoreReasons, type TimeFormat } from '@/helpers/format';
import { getNightTimeline } from '@/helpers/timeline';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { NamedSite } from '@/types/location';

import { AppText } from '../AppText';
import { ScoreBadge } from '../ScoreBadge';
import { ValueRow } from '../ValueRow';
import { EventCard } from './EventCard';
import { NightChart } from './NightChart';
import { ScoreBreakdown } from './ScoreBreakdown';

interface NightDetailProps {
  site: NamedSite;
  date: string;
  timeFormat: TimeFormat;
}

export const NightDetail = memo(function NightDetail({
  site,
  date,
  timeFormat,
}: NightDetailProps) {
  const { isShort, isNarrow } = useWindowLayout();
  const night = getNight(site, date);
  return (
    <View testID="night-detail" className="gap-3">
      <View>
        <AppText variant={isShort || isNarrow ? 'heading' : 'title'}>
          {describeCoreVisibility(night)}
        </AppText>
        <View className="flex-row items-center gap-2">
          <AppText color="muted" className="flex-1">
            {site.name}
          </AppText>
          <ScoreBadge night={night} />
        </View>
        {!hasVisibleCore(night) && (
          <AppText color="secondary">{formatNoCoreReasons(night)}</AppText>
        )}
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
