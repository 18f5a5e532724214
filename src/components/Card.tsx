import { memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown before `title`. */
  icon?: ReactNode;
  /** Shown at the far end of the title row. */
  accessory?: ReactNode;
}

const CardTitle = memo(function CardTitle({
  title,
  icon,
  accessory,
}: Pick<CardProps, 'title' | 'icon' | 'accessory'>) {
  return (
    <View className="mb-1 flex-row items-center gap-2">
      {icon}
      <AppText role="heading" variant="subheading" className="flex-1">
        {title}
      </AppText>
      {accessory}
    </View>
  );
});

export const Card = ({
  title,
  icon,
  accessory,
  className = '',
  children,
  ...viewProps
}: CardProps) => (
  <View
    className={`gap-1 rounded-xl border border-outline p-3.5 ${className}`}
    {...viewProps}
  >
    {title !== undefined && (
      <CardTitle title={title} icon={icon} accessory={accessory} />
    )}
    {children}
  </View>
);
