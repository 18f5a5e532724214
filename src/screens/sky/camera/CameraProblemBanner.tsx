import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';

import type { CameraProblem } from './useCameraAccess';

interface CameraProblemBannerProps {
  problem: CameraProblem;
  onGrant: () => void;
  onRetry: () => void;
}

export const CameraProblemBanner = ({
  problem,
  onGrant,
  onRetry,
}: CameraProblemBannerProps) => {
  const { t } = useTranslation();

  return (
    <View className="min-h-14 flex-row items-center gap-2.5 rounded-xl border border-outline bg-panel p-1.5 pl-3.5">
      <Icon
        name={
          problem === 'unsupported'
            ? 'compass-off-outline'
            : 'camera-off-outline'
        }
        size={20}
        color="warning"
      />
      <AppText
        accessibilityLiveRegion="polite"
        color="secondary"
        className="flex-1"
      >
        {t(`sky.camera.${problem}`)}
      </AppText>
      {problem === 'denied' && (
        <Button label={t('sky.camera.grant')} onPress={onGrant} />
      )}
      {problem === 'failed' && (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
    </View>
  );
};
