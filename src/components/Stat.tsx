import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export interface StatProps {
  label: string;
  value: string;
  detail?: string;
}

/** A value with its label above and an optional `detail` below. */
export const Stat = memo(function Stat({ label, value, detail }: StatProps) {
  return (
    <View
      accessible
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      className="gap-0.5"
    >
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="item" isTabular>
        {value}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      )}
    </View>
  );
});
