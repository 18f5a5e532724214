import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { computePosition } from '@/astronomy';
import { getCorePass } from '@/helpers/almanac';
import {
  formatAngle,
  formatBearing,
  formatTime,
  type TimeFormat,
} from '@/helpers/format';
import type { Site } from '@/types/location';

import { AppText } from '../AppText';
import { Stat } from '../Stat';

interface CorePassStatsProps {
  site: Site;
  nightDate: string;
  timeFormat: TimeFormat;
}

export const CorePassStats = memo(function CorePassStats({
  site,
  nightDate,
  timeFormat,
}: CorePassStatsProps) {
  const { t } = useTranslation();
  const pass = getCorePass(site, nightDate);

  const renderHorizonEvent = (label: string, instantMs: number) => (
    <Stat
      label={label}
      value={formatTime(instantMs, timeFormat)}
      detail={formatBearing(
        computePosition('core', site, instantMs).azimuthDeg,
      )}
    />
  );
  const transit = (
    <Stat
      label={t('plan.transit')}
      value={formatTime(pass.transitMs, timeFormat)}
      detail={t('plan.core.height', {
        altitude: formatAngle(
          computePosition('core', site, pass.transitMs).altitudeDeg,
          0,
        ),
      })}
    />
  );

  if (pass.kind !== 'risesAndSets') {
    return (
      <>
        <AppText color="secondary" className="min-w-24 flex-1 self-center">
          {t(`plan.core.${pass.kind}`)}
        </AppText>
        {pass.kind === 'alwaysUp' && transit}
      </>
    );
  }
  return (
    <>
      {renderHorizonEvent(t('plan.rise'), pass.riseMs)}
      {transit}
      {renderHorizonEvent(t('plan.set'), pass.setMs)}
    </>
  );
});
