import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListRowProps {
  title: string;
  onPress: () => void;
  subtitle?: string;
  icon?: IconName;
  /** Null shows none. */
  trailingIcon?: IconName | null;
  isSelected?: boolean;
  /** A second control at the end of the row. It replaces `trailingIcon`. */
  action?: ReactNode;
}

export const ListRow = ({
  title,
  onPress,
  subtitle,
  icon,
  trailingIcon = 'chevron-right',
  isSelected = false,
  action,
}: ListRowProps) => {
  const iconColor = isSelected ? 'accent' : 'muted';
  return (
    <View
      className={`flex-row items-center rounded-xl border bg-panel pr-1 ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <Pressable
        role="button"
        aria-label={title}
        accessibilityHint={subtitle}
        aria-selected={isSelected}
        onPress={() => onPress()}
        className="min-h-12 flex-1 flex-row items-center gap-3.5 py-3 pl-3.5 pr-1.5 active:opacity-70"
      >
        {icon && <Icon name={icon} size={24} color={iconColor} />}
        <View className="flex-1 gap-0.5">
          <AppText variant="item" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailingIcon && !action && (
          <Icon name={trailingIcon} color={iconColor} />
        )}
      </Pressable>
      {action}
    </View>
  );
};
