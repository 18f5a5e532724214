import { View } from 'react-native';

import { AppText } from './AppText';

interface BulletListProps {
  items: readonly string[];
}

export const BulletList = ({ items }: BulletListProps) => (
  <View className="gap-2">
    {items.map((item) => (
      <View key={item} className="flex-row gap-2">
        <AppText aria-hidden color="muted" className="w-5 text-center">
          •
        </AppText>
        <AppText color="secondary" className="flex-1">
          {item}
        </AppText>
      </View>
    ))}
  </View>
);
