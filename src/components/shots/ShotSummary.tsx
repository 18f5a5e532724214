import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeLightPhase } from '@/astronomy';
import {
  formatCoordinates,
  formatUtcOffset,
  joinFacts,
  type TimeFormat,
} from '@/helpers/format';
import {
  describeMoon,
  formatCountdown,
  formatShotTime,
} from '@/helpers/shots/shot-text';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Shot } from '@/types/shot';

import { Badge } from '../Badge';
import { Headline } from '../plan/Headline';
import { SkyPreview } from '../sky/SkyPreview';
import { ValueRow } from '../ValueRow';

interface ShotSummaryProps {
  shot: Shot;
  nowMs: number;
  timeFormat: TimeFormat;
  skyHeight: number;
}

/** The sky at the shot's minute, above its title and conditions. */
export const ShotSummary = ({
  shot,
  nowMs,
  timeFormat,
  skyHeight,
}: ShotSummaryProps) => {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const { site, instantMs } = shot;

  return (
    <View className="overflow-hidden rounded-xl border border-outline">
      <SkyPreview
        site={site}
        body={shot.body}
        instantMs={instantMs}
        timeFormat={timeFormat}
        height={skyHeight}
      />
      <View className="gap-2.5 p-3.5">
        <Headline
          title={shot.title}
          subtitle={joinFacts(
            formatShotTime(shot, timeFormat.clockFormat),
            formatUtcOffset(instantMs, site.timezone),
          )}
          isCompact={isNarrow}
          accessory={
            <Badge
              label={formatCountdown(shot, nowMs)}
              dotColor={instantMs >= nowMs ? 'accent' : 'muted'}
            />
          }
        />
        <View className="gap-1">
          <ValueRow label={t('shots.detail.place')} value={site.name} />
          <ValueRow
            label={t('shots.detail.coordinates')}
            value={formatCoordinates(site)}
          />
          <ValueRow
            label={t('shots.detail.light')}
            value={t(
              `common.lightPhases.${computeLightPhase(site, instantMs)}`,
            )}
          />
          <ValueRow
            label={t('common.bodies.moon')}
            value={describeMoon(site, instantMs)}
          />
        </View>
      </View>
    </View>
  );
};
