import { View } from 'react-native';

import type { ColorToken } from '@/theme/palette';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  message: string;
  iconColor?: ColorToken;
  actions?: { label: string; onPress: () => void }[];
}

export const Banner = ({
  icon,
  message,
  iconColor = 'warning',
  actions = [],
}: BannerProps) => (
  <View className="flex-row gap-3 rounded-xl border border-outline bg-panel px-3.5 py-3">
    <Icon name={icon} size={20} color={iconColor} />
    <View className="flex-1">
      <AppText accessibilityLiveRegion="polite" color="secondary">
        {message}
      </AppText>
      {actions.length > 0 && (
        <View className="-mb-3 flex-row flex-wrap gap-x-5">
          {actions.map(({ label, onPress }) => (
            <Button
              key={label}
              variant="link"
              label={label}
              onPress={onPress}
            />
          ))}
        </View>
      )}
    </View>
  </View>
);
