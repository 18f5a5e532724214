import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Size, useLayoutSize } from '@/hooks/useLayoutSize';

interface FigureProps {
  /** Says in words what the drawing shows. */
  summary: string;
  height: number;
  /** Called once the width is measured. */
  children: (size: Size) => ReactNode;
}

/** A drawing that fills the available width. */
export const Figure = ({ summary, height, children }: FigureProps) => {
  const { size, onLayout } = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={onLayout}
    >
      {size && children({ width: size.width, height })}
    </View>
  );
};
