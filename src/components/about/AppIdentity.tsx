import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { AppMark } from './AppMark';

interface AppIdentityProps {
  version: string;
}

export const AppIdentity = ({ version }: AppIdentityProps) => {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-2 pb-3 pt-1">
      <AppMark />
      <AppText role="heading" variant="title">
        {t('about.appName')}
      </AppText>
      <AppText color="muted" className="max-w-[280px] text-center">
        {t('about.tagline')}
      </AppText>
      <Badge label={t('about.version', { version })} />
    </View>
  );
};
