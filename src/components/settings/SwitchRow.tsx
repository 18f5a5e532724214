import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/**
 * Draws its switch from palette colours. The platforms' own switches add grey
 * tracks, ripples and highlights that red mode cannot recolour.
 */
export const SwitchRow = ({
  icon,
  title,
  subtitle,
  isChecked,
  onChange,
}: SwitchRowProps) => (
  <Pressable
    role="switch"
    aria-label={title}
    accessibilityHint={subtitle}
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    className="flex-row items-center gap-3.5 rounded-xl bg-panel px-3.5 py-3 active:opacity-70"
  >
    <Icon name={icon} size={24} color={isChecked ? 'accent' : 'muted'} />
    <View className="flex-1 gap-0.5">
      <AppText variant="item">{title}</AppText>
      <AppText variant="caption" color="muted">
        {subtitle}
      </AppText>
    </View>
    <View
      className={`w-[52px] rounded-full border p-[3px] ${isChecked ? 'items-end border-accent bg-button' : 'items-start border-muted bg-raised'}`}
    >
      <View
        className={`size-6 rounded-full ${isChecked ? 'bg-primary' : 'bg-muted'}`}
      />
    </View>
  </Pressable>
);
