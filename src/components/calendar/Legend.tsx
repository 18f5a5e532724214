import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';

interface LegendProps {
  entries: { label: string; symbol: ReactNode }[];
}

/** Hidden from screen readers, which get the values in words. */
export const Legend = ({ entries }: LegendProps) => (
  <View
    aria-hidden
    className="flex-row flex-wrap justify-center gap-x-3 gap-y-1"
  >
    {entries.map(({ label, symbol }) => (
      <View key={label} className="flex-row items-center gap-1.5">
        {symbol}
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
      </View>
    ))}
  </View>
);
