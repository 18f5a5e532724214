import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Viewport } from '@/helpers/sky/projection';

const BACKGROUND_SCALE = 4;

const BACKGROUND_STYLE: ViewStyle = {
  position: 'absolute',
  transformOrigin: 'left top',
  transform: [{ scale: BACKGROUND_SCALE }],
};

/** `Svg` truncates its size. The extra point covers the rounding to pixels. */
const toBackgroundLength = (length: number): number =>
  Math.ceil(length / BACKGROUND_SCALE) + 1;

interface SkyCanvasProps {
  viewport: Viewport;
  /** SVG elements without sharp edges, in the same coordinates as `children`. */
  background: ReactNode;
  children: ReactNode;
}

/**
 * react-native-svg rasterises each frame on the CPU, and the gradients cover
 * the viewport several times over. `background` is therefore drawn at a reduced
 * size and scaled up by the GPU.
 */
export const SkyCanvas = ({
  viewport,
  background,
  children,
}: SkyCanvasProps) => {
  const width = toBackgroundLength(viewport.width);
  const height = toBackgroundLength(viewport.height);

  return (
    <View className="self-start overflow-hidden">
      <View style={BACKGROUND_STYLE}>
        <Svg
          testID="sky-background"
          width={width}
          height={height}
          viewBox={`0 0 ${width * BACKGROUND_SCALE} ${height * BACKGROUND_SCALE}`}
          preserveAspectRatio="none"
        >
          {background}
        </Svg>
      </View>
      <View>
        <Svg width={viewport.width} height={viewport.height}>
          {children}
        </Svg>
      </View>
    </View>
  );
};
