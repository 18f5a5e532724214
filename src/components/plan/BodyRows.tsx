import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computePosition } from '@/astronomy';
import { formatAngle, formatAzimuth } from '@/helpers/format';
import { describeDailyEvents } from '@/helpers/plan/daily-events';
import { getLocalDate } from '@/helpers/timezone';

import { AppText } from '../AppText';
import { ValueRow } from '../ValueRow';
import type { PlanCardProps } from './props';

interface BodyRowsProps extends PlanCardProps {
  body: 'sun' | 'moon';
}

/** The day's events of `body`, then its position at `instantMs`. */
export const BodyRows = ({
  body,
  site,
  instantMs,
  timeFormat,
}: BodyRowsProps) => {
  const { t } = useTranslation();
  const date = getLocalDate(instantMs, site.timezone);
  const { rows, note } = useMemo(
    () => describeDailyEvents(body, site, date, timeFormat),
    [body, site, date, timeFormat],
  );
  const { azimuthDeg, altitudeDeg } = computePosition(body, site, instantMs);

  return (
    <>
      <View className="grow gap-1">
        {rows.map((row) => (
          <ValueRow key={`${row.label} ${row.value}`} {...row} />
        ))}
        {note !== null && <AppText color="secondary">{note}</AppText>}
      </View>
      <ValueRow label={t('plan.azimuth')} value={formatAzimuth(azimuthDeg)} />
      <ValueRow label={t('plan.altitude')} value={formatAngle(altitudeDeg)} />
    </>
  );
};
