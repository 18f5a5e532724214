import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeLightPhase, computeMoonPhase } from '@/astronomy';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { MoonGlyph } from '@/components/MoonGlyph';
import type { PlanCardProps } from '@/components/plan/props';
import { formatTime } from '@/helpers/format';

import { Countdown } from '../components/Countdown';
import { useDiameter } from '../components/Display';
import { FaceSunTimes } from '../components/FaceSunTimes';
import { FaceText } from '../components/FaceText';
import { LightRing } from '../components/LightRing';
import { RoundPage } from '../components/RoundPage';
import { describeCountdown } from '../glance/event-text';
import { computeRing } from '../glance/ring';

interface FacePageProps extends PlanCardProps {
  locationName: string;
  isOutOfSync: boolean;
}

export const FacePage = ({
  locationName,
  isOutOfSync,
  ...pageProps
}: FacePageProps) => {
  const { site, instantMs, timeFormat } = pageProps;
  const { t } = useTranslation();
  const diameter = useDiameter();
  const phase = t(`common.lightPhases.${computeLightPhase(site, instantMs)}`);

  const lightRing = (
    <Figure summary={t('watch.ringSummary', { phase })} height={diameter}>
      {() => (
        <LightRing ring={computeRing(site, instantMs)} diameter={diameter} />
      )}
    </Figure>
  );

  return (
    <RoundPage testID="face-page" background={lightRing}>
      <View className="mt-1.5 flex-row items-center gap-1">
        <MoonGlyph {...computeMoonPhase(instantMs)} lat={site.lat} size={11} />
        <FaceText isTabular>{formatTime(instantMs, timeFormat)}</FaceText>
      </View>
      <View
        accessible
        aria-label={
          isOutOfSync
            ? t('watch.outOfSync', { name: locationName })
            : locationName
        }
        className="mb-1 max-w-[114px] flex-row items-center gap-0.5"
      >
        {isOutOfSync && <Icon name="sync-alert" size={13} color="warning" />}
        <FaceText
          variant="caption"
          color={isOutOfSync ? 'warning' : 'muted'}
          className="shrink"
        >
          {locationName}
        </FaceText>
      </View>
      <Countdown {...describeCountdown(site, instantMs, timeFormat)} />
      <View className="mb-1 mt-1">
        <FaceSunTimes {...pageProps} />
      </View>
      <Icon name="chevron-down" size={14} />
    </RoundPage>
  );
};
