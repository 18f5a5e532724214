import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export interface ValueRowProps {
  label: string;
  value: string;
  /** A secondary figure shown before `value`. */
  detail?: string;
}

export const ValueRow = memo(function ValueRow({
  label,
  value,
  detail,
}: ValueRowProps) {
  return (
    <View
      accessible
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      className="flex-row flex-wrap items-baseline justify-end gap-x-1.5"
    >
      <AppText color="muted" className="shrink grow">
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      )}
      <AppText isTabular className="shrink text-right">
        {value}
      </AppText>
    </View>
  );
});
