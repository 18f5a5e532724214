import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

export const CreditsCard = () => {
  const { t } = useTranslation();
  const entries = t('about.credits.entries', { returnObjects: true });

  return (
    <Card
      title={t('about.credits.title')}
      icon={<Icon name="database-outline" size={20} />}
    >
      <View className="gap-3">
        {entries.map(({ subject, source }) => (
          <View key={subject} accessible className="gap-0.5">
            <AppText variant="label">{subject}</AppText>
            <AppText variant="caption" color="muted">
              {source}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};
