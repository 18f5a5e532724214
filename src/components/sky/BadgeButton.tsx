import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface BadgeButtonProps {
  text: string;
  /** Names the action for screen readers. */
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a translucent `Badge`. Its touch target overhangs it by 8 points. */
export const BadgeButton = ({
  text,
  label,
  icon,
  onPress,
}: BadgeButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    accessibilityHint={text}
    onPress={() => onPress()}
    className="-my-2 max-w-[56%] py-2 active:opacity-70"
  >
    <View className="min-h-7 flex-row items-center gap-1 rounded-xl bg-translucent pl-3 pr-2">
      <AppText variant="captionStrong" numberOfLines={1} className="shrink">
        {text}
      </AppText>
      <Icon name={icon} size={16} color="secondary" />
    </View>
  </Pressable>
);
