import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeLightPhase, getDurationMs } from '@/astronomy';
import { getDay } from '@/helpers/almanac';
import { getLocalDate } from '@/helpers/timezone';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { LightBar } from './LightBar';
import { LightPeriods } from './LightPeriods';
import type { PlanCardProps } from './props';

const LIGHT_ICON = <Icon name="weather-sunset" size={20} color="golden" />;

export const LightCard = ({ site, instantMs, timeFormat }: PlanCardProps) => {
  const { t } = useTranslation();
  const date = getLocalDate(instantMs, site.timezone);
  const { interval, lightBands } = getDay(site, date);
  const elapsedPercent =
    (100 * (instantMs - interval.startMs)) / getDurationMs(interval);
  const phase = t(`common.lightPhases.${computeLightPhase(site, instantMs)}`);

  return (
    <Card title={t('plan.light.title')} icon={LIGHT_ICON}>
      <View
        accessible
        role="img"
        aria-label={t('plan.light.summary', { phase })}
        className="mb-1.5 h-6 justify-center"
      >
        <LightBar lightBands={lightBands} />
        <View
          className="absolute -ml-[3px] h-6 w-1.5 rounded-full border border-page bg-primary"
          style={{ left: `${elapsedPercent}%` }}
        />
      </View>
      <LightPeriods site={site} date={date} timeFormat={timeFormat} />
    </Card>
  );
};
