import { useTranslation } from 'react-i18next';

import { hasVisibleCore } from '@/astronomy';
import { formatDayAndMonth } from '@/helpers/calendar/night-text';
import { type DatedNight, findBestNight } from '@/helpers/calendar/ranking';
import { getMonth } from '@/helpers/date';
import { formatShortDate, formatTotalDuration } from '@/helpers/format';

import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { SummaryCard } from './SummaryCard';

interface YearSummaryProps {
  nights: DatedNight[];
  /** Exceeds the length of `nights` until the computation ends. */
  nightCount: number;
  onSelectMonth: (month: string) => void;
}

export const YearSummary = ({
  nights,
  nightCount,
  onSelectMonth,
}: YearSummaryProps) => {
  const { t } = useTranslation();
  if (nights.length < nightCount) {
    return (
      <SummaryCard
        symbol={<Spinner />}
        title={t('calendar.year.computing')}
        subtitle={t('calendar.year.progress', {
          doneCount: nights.length,
          nightCount,
        })}
      />
    );
  }

  // The sun passes the core each December, so a season never spans two years.
  const firstNight = nights.find(hasVisibleCore);
  const lastNight = nights.findLast(hasVisibleCore);
  const bestNight = findBestNight(nights);
  if (!firstNight || !lastNight || !bestNight) {
    // From about 54° to 56° north the core is high enough, but never in darkness.
    const isCoreTooLow = nights.every(({ noCoreReasons }) =>
      noCoreReasons.includes('coreTooLow'),
    );
    return (
      <SummaryCard
        symbol={<Icon name="weather-night" />}
        title={t('calendar.year.noCore')}
        subtitle={t(
          isCoreTooLow
            ? 'night.noCoreReasons.coreTooLow'
            : 'calendar.year.neverInDarkness',
        )}
      />
    );
  }
  return (
    <SummaryCard
      symbol={<Icon name="creation" color="accent" />}
      title={t('calendar.year.season', {
        start: formatDayAndMonth(firstNight.date),
        end: formatDayAndMonth(lastNight.date),
      })}
      subtitle={t('calendar.year.bestNight', {
        date: formatShortDate(bestNight.date),
        duration: formatTotalDuration(bestNight.coreVisibleIntervals),
      })}
      onPress={() => onSelectMonth(getMonth(bestNight.date))}
    />
  );
};
