import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { IconTile } from './IconTile';

const BENEFITS = [
  { name: 'onePayment', icon: 'credit-card-check-outline' },
  { name: 'freeTools', icon: 'lock-open-variant-outline' },
  { name: 'restorable', icon: 'tablet-cellphone' },
] as const;

export const BenefitList = () => {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          <IconTile icon={icon} color="accent" />
          <View className="flex-1 gap-0.5">
            <AppText variant="item">
              {t(`purchase.benefits.${name}.title`)}
            </AppText>
            <AppText variant="caption" color="muted">
              {t(`purchase.benefits.${name}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};
