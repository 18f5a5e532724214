import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface LocationTitleProps {
  name: string;
  details: string;
  onPress: () => void;
}

export const LocationTitle = ({
  name,
  details,
  onPress,
}: LocationTitleProps) => {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('common.changeLocation', { name })}
      accessibilityHint={details}
      onPress={() => onPress()}
      className="min-h-11 flex-1 active:opacity-70"
    >
      <View className="flex-row items-center gap-1">
        <AppText variant="title" numberOfLines={1} className="shrink">
          {name}
        </AppText>
        <Icon name="chevron-down" />
      </View>
      <AppText variant="caption" color="muted">
        {details}
      </AppText>
    </Pressable>
  );
};
