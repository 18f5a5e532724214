import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SelectFieldProps {
  label: string;
  value: string;
  /** Opens the sheet with the options. */
  onPress: () => void;
  /** Stands in for the visible label. */
  icon?: IconName;
}

export const SelectField = ({
  label,
  value,
  onPress,
  icon,
}: SelectFieldProps) => (
  <View className="gap-1.5">
    {!icon && (
      <AppText variant="label" className="ml-1">
        {label}
      </AppText>
    )}
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-2.5 rounded-lg border border-outline bg-input px-3.5 active:opacity-70"
    >
      {icon && <Icon name={icon} size={20} />}
      <AppText variant="item" numberOfLines={1} className="flex-1">
        {value}
      </AppText>
      <Icon name="chevron-down" color="secondary" />
    </Pressable>
  </View>
);
