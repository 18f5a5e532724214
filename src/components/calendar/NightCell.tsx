import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeMoonPhase, getMidpointMs } from '@/astronomy';
import { formatEventName } from '@/helpers/calendar/event-text';
import {
  describeScore,
  formatNarrowDuration,
} from '@/helpers/calendar/night-text';
import { getDatedNight } from '@/helpers/calendar/ranking';
import { getSkyEvents } from '@/helpers/calendar/sky-events';
import { getDayOfMonth } from '@/helpers/date';
import { formatDate } from '@/helpers/format';
import type { Site } from '@/types/location';

import { AppText } from '../AppText';
import { MoonGlyph } from '../MoonGlyph';
import { EventIcon } from './EventIcon';
import { MoonRing } from './MoonRing';
import { ScoreCell } from './ScoreCell';

interface NightCellProps {
  site: Site;
  date: string;
  isToday: boolean;
  isSelected: boolean;
  /** Also shows the core's visible duration. */
  isLarge: boolean;
  onSelect: (date: string) => void;
}

export const NightCell = memo(function NightCell({
  site,
  date,
  isToday,
  isSelected,
  isLarge,
  onSelect,
}: NightCellProps) {
  const { t } = useTranslation();
  const night = getDatedNight(site, date);
  const events = getSkyEvents(site, date);
  const badgeEvent = events.find(({ type }) => type !== 'moon');
  const isNewOrFullMoon = events.some(({ type }) => type === 'moon');
  const labelParts = [
    formatDate(date),
    describeScore(night),
    ...events.map(formatEventName),
  ];
  if (isToday) labelParts.push(t('calendar.today'));

  return (
    <ScoreCell
      night={night}
      accessibilityLabel={labelParts.join(', ')}
      isMarked={isToday}
      isSelected={isSelected}
      onPress={() => onSelect(date)}
      header={
        <View
          className={`flex-row items-center justify-between ${isLarge ? 'p-1' : 'pl-[3px] pr-px'}`}
        >
          <AppText variant="caption">{getDayOfMonth(date)}</AppText>
          <MoonRing isVisible={isNewOrFullMoon}>
            <MoonGlyph
              {...computeMoonPhase(getMidpointMs(night.interval))}
              lat={site.lat}
              size={isLarge ? 14 : 10}
            />
          </MoonRing>
        </View>
      }
      caption={
        isLarge ? formatNarrowDuration(night.displayedCoreMs) : undefined
      }
      badge={badgeEvent && <EventIcon event={badgeEvent} size={13} />}
    />
  );
});
