import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ads } from '@/i18n/en/ads';
import type { ColorToken } from '@/theme/palette';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconTile } from './IconTile';

interface HouseAdProps {
  feature: keyof typeof ads.features;
  icon: IconName;
  color: ColorToken;
  onPress: () => void;
}

/** An ad for one of the app's own features. */
export const HouseAd = ({ feature, icon, color, onPress }: HouseAdProps) => {
  const { t } = useTranslation();
  const title = t(`ads.features.${feature}.title`);
  const message = t(`ads.features.${feature}.message`);

  return (
    <Pressable
      role="link"
      aria-label={t('ads.accessibilityLabel', { title })}
      accessibilityHint={message}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-xl border border-outline py-3 pl-3.5 pr-2.5 active:opacity-70"
    >
      <IconTile icon={icon} color={color} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <View className="rounded border border-selected px-1">
            <AppText variant="captionStrong" color="muted">
              {t('ads.label')}
            </AppText>
          </View>
          <AppText variant="label" className="flex-1">
            {title}
          </AppText>
        </View>
        <AppText variant="caption" color="muted">
          {message}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
};
