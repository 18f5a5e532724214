import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { setRedMode, settingsStore } from '@/stores/settings.store';

interface RedModeButtonProps {
  variant?: 'plain' | 'translucent';
}

export const RedModeButton = ({ variant }: RedModeButtonProps) => {
  const { t } = useTranslation();
  const isRedMode = settingsStore.useData((settings) => settings.isRedMode);
  return (
    <IconButton
      icon="weather-night"
      label={t('common.redMode')}
      variant={variant}
      isChecked={isRedMode}
      onPress={() => setRedMode(!isRedMode)}
    />
  );
};
