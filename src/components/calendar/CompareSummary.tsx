import { useTranslation } from 'react-i18next';

import type { PlaceNight } from '@/helpers/calendar/compare';
import {
  formatShortDate,
  formatTotalDuration,
  joinFacts,
} from '@/helpers/format';

import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { SummaryCard } from './SummaryCard';

interface CompareSummaryProps {
  /** The compared dates as text. */
  dateRange: string;
  doneCount: number;
  placeCount: number;
  bestNight: PlaceNight | null;
  onSelect: (night: PlaceNight) => void;
}

export const CompareSummary = ({
  dateRange,
  doneCount,
  placeCount,
  bestNight,
  onSelect,
}: CompareSummaryProps) => {
  const { t } = useTranslation();
  const caption = t('calendar.compare.scope', { placeCount, dateRange });

  if (doneCount < placeCount) {
    return (
      <SummaryCard
        symbol={<Spinner />}
        caption={caption}
        title={t('calendar.compare.computing')}
        subtitle={t('calendar.compare.progress', { doneCount, placeCount })}
      />
    );
  }
  if (!bestNight) {
    return (
      <SummaryCard
        symbol={<Icon name="weather-night" />}
        caption={caption}
        title={t('calendar.compare.noCore')}
        subtitle={t('calendar.compare.noCoreHint')}
      />
    );
  }
  return (
    <SummaryCard
      symbol={<Icon name="creation" color="accent" />}
      caption={caption}
      title={t('calendar.compare.best', {
        place: bestNight.place.name,
        date: formatShortDate(bestNight.date),
      })}
      subtitle={joinFacts(
        t('calendar.compare.coreTime', {
          duration: formatTotalDuration(bestNight.coreVisibleIntervals),
        }),
        t('night.score', { score: bestNight.score }),
      )}
      onPress={() => onSelect(bestNight)}
    />
  );
};
