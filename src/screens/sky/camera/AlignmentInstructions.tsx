import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SkyPanel } from '@/components/sky/SkyPanel';
import type { SightingTarget } from '@/helpers/sky/alignment';
import { describeDirection } from '@/helpers/sky/descriptions';

interface AlignmentInstructionsProps {
  target: SightingTarget | undefined;
  isSunUp: boolean;
  /** The place that stands in for an unknown position of the phone. */
  assumedPlaceName: string | null;
}

export const AlignmentInstructions = ({
  target,
  isSunUp,
  assumedPlaceName,
}: AlignmentInstructionsProps) => {
  const { t } = useTranslation();
  if (!target) {
    return (
      <SkyPanel title={t('sky.alignment.noTargetTitle')}>
        <AppText color="secondary">
          {t('sky.alignment.noTargetMessage')}
        </AppText>
      </SkyPanel>
    );
  }

  return (
    <SkyPanel
      title={t(`sky.alignment.titles.${target.kind}`, { name: target.name })}
    >
      {target.kind !== 'sun' && (
        <AppText color="secondary">
          {t('sky.alignment.location', {
            direction: describeDirection(target),
          })}
        </AppText>
      )}
      {assumedPlaceName !== null && (
        <AppText color="secondary">
          {t('sky.alignment.assumedPlace', { name: assumedPlaceName })}
        </AppText>
      )}
      {isSunUp && (
        <View className="flex-row gap-2">
          <Icon name="alert" size={20} color="warning" />
          <AppText role="alert" color="warning" className="flex-1">
            {t('sky.alignment.sunWarning')}
          </AppText>
        </View>
      )}
    </SkyPanel>
  );
};
