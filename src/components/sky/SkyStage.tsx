import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Rectangle, Viewport } from '@/helpers/sky/projection';
import { useLayoutSize } from '@/hooks/useLayoutSize';

export interface StageLayout {
  viewport: Viewport;
  /** The part of the viewport that no control covers. */
  clearArea: Rectangle;
}

interface SkyStageProps {
  renderSky: (layout: StageLayout) => ReactNode;
  topControls?: ReactNode;
  /** The controls at the bottom. */
  children: ReactNode;
}

/** Fills its parent with the sky, and lays controls over it within the parent's padding. */
export const SkyStage = ({
  renderSky,
  topControls,
  children,
}: SkyStageProps) => {
  const { size, onLayout } = useLayoutSize();
  const [clearArea, setClearArea] = useState<Rectangle | null>(null);

  return (
    <>
      {/* The sky continues behind the scrubber's rounded corners. */}
      <View
        testID="sky-viewport"
        className="absolute -bottom-5 left-0 right-0 top-0 overflow-hidden"
        onLayout={onLayout}
      >
        {size && clearArea && renderSky({ viewport: size, clearArea })}
      </View>
      {topControls}
      <View
        testID="sky-clear-area"
        pointerEvents="none"
        className="flex-1"
        onLayout={({ nativeEvent }) => setClearArea(nativeEvent.layout)}
      />
      {children}
    </>
  );
};
