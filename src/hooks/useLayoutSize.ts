import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** `size` is null until the view that has `onLayout` is first laid out. */
export const useLayoutSize = () => {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports a width of 0.
    if (width > 0) setSize({ width, height });
  }, []);
  return { size, onLayout };
};
