import type { ReactNode } from 'react';
import { View } from 'react-native';

interface MoonRingProps {
  isVisible: boolean;
  /** A `MoonGlyph`. */
  children: ReactNode;
}

/** Marks the date of a new or full moon. */
export const MoonRing = ({ isVisible, children }: MoonRingProps) => (
  <View
    className={`rounded-full border p-px ${isVisible ? 'border-moon' : 'border-transparent'}`}
  >
    {children}
  </View>
);
