import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
}

/** A list beside its detail, for wide windows. */
export const SplitView = ({ list, detail }: SplitViewProps) => (
  <View className="flex-1 flex-row">
    <View className="w-2/5 max-w-[380px] border-r border-outline">{list}</View>
    <View className="flex-1">{detail}</View>
  </View>
);
