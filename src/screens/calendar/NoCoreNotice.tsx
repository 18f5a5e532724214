import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openLocations } from '@/actions/navigation';
import { hasVisibleCore } from '@/astronomy';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import {
  listFollowingDates,
  type MonthOutlook,
} from '@/helpers/calendar/month';
import { getDatedNight } from '@/helpers/calendar/ranking';
import { formatCompactDate } from '@/helpers/format';
import { useIncrementalResults } from '@/hooks/useIncrementalResults';
import type { Site } from '@/types/location';

interface NoCoreNoticeProps {
  site: Site;
  month: string;
  outlook: MonthOutlook;
  onSelect: (date: string) => void;
}

/** Says why `month` has no core, and links to the next night that has one. */
export const NoCoreNotice = ({
  site,
  month,
  outlook,
  onSelect,
}: NoCoreNoticeProps) => {
  const { t } = useTranslation();
  const isCoreTooLow = outlook.noCoreReasons.includes('coreTooLow');
  const { results: followingNights, isComplete } = useIncrementalResults(
    useMemo(
      () => (isCoreTooLow ? [] : listFollowingDates(month)),
      [isCoreTooLow, month],
    ),
    useCallback((date: string) => getDatedNight(site, date), [site]),
  );
  const nextCoreNight = followingNights.find(hasVisibleCore);
  const hasNoNextNight = isComplete && !nextCoreNight;

  const sentences: string[] = outlook.noCoreReasons.map((reason) =>
    t(`calendar.month.noCoreReasons.${reason}`),
  );
  if (hasNoNextNight) sentences.push(t('calendar.month.noNextCoreNight'));

  return (
    <Card
      title={t(`calendar.month.noCore.${outlook.scope}`)}
      icon={<Icon name="weather-night" size={20} />}
    >
      <AppText color="muted">{sentences.join(' ')}</AppText>
      <View className="mt-2 min-h-12 justify-center">
        {!nextCoreNight && !isComplete && <Spinner />}
        {nextCoreNight && (
          <Button
            label={t('calendar.month.nextCoreNight', {
              date: formatCompactDate(nextCoreNight.date, month),
            })}
            onPress={() => onSelect(nextCoreNight.date)}
          />
        )}
        {hasNoNextNight && (
          <Button
            variant="secondary"
            label={t('calendar.month.changePlace')}
            onPress={openLocations}
          />
        )}
      </View>
    </Card>
  );
};
