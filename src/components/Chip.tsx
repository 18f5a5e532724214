import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** Shares the width of a row equally with its siblings. */
  isStretched?: boolean;
}

export const Chip = ({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected = false,
  isStretched = false,
}: ChipProps) => {
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center justify-center gap-1.5 rounded-xl border active:opacity-70 ${isStretched ? 'flex-1' : 'min-w-11 px-3.5'} ${isSelected ? 'border-accent bg-button' : 'border-outline bg-panel'}`}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
};
