import { View } from 'react-native';

import type { ColorToken } from '@/theme/palette';

import { Icon, type IconName } from '../Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorToken;
}

export const IconTile = ({ icon, color }: IconTileProps) => (
  <View className="size-10 items-center justify-center rounded-lg bg-panel">
    <Icon name={icon} color={color} />
  </View>
);
