import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme/PaletteProvider';

export const Spinner = () => {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.accent}
    />
  );
};
