import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The actions that resolve the state. */
  children?: ReactNode;
}

export const EmptyState = ({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) => (
  <View className="w-full max-w-[340px] grow items-center justify-center gap-2 self-center py-8">
    <Icon name={icon} size={96} color="selected" />
    <AppText role="heading" variant="heading" className="mt-2 text-center">
      {title}
    </AppText>
    {message !== undefined && (
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
    )}
    <View className="mt-4 gap-2.5 self-stretch">{children}</View>
  </View>
);
