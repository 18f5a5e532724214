import type { ReactNode } from 'react';
import { Line, Path, Rect, Svg } from 'react-native-svg';

import type { Size } from '@/hooks/useLayoutSize';
import { usePalette } from '@/theme/PaletteProvider';

/** The scene starts at the front of the lens. */
export const SCENE_START_X = 28;
/** The room for labels below the ground. */
export const LABEL_HEIGHT = 20;

interface SideViewProps extends Size {
  children: ReactNode;
}

/** A camera on a tripod, its view and the ground, with `children` drawn over them. */
export const SideView = ({ width, height, children }: SideViewProps) => {
  const palette = usePalette();
  const groundY = height - LABEL_HEIGHT;
  const lensY = groundY - 31;
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M${SCENE_START_X} ${lensY}L${width} 0V${groundY}Z`}
        fill={palette.panel}
      />
      <Rect
        x={1}
        y={lensY - 7}
        width={15}
        height={14}
        rx={3}
        fill={palette.secondary}
      />
      <Rect
        x={17}
        y={lensY - 5}
        width={8}
        height={10}
        rx={1.5}
        fill={palette.secondary}
      />
      <Path
        d={`M1 ${groundY}l8 -23l8 23m-8 0v-23`}
        fill="none"
        stroke={palette.muted}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {children}
      <Line x2={width} y1={groundY} y2={groundY} stroke={palette.selected} />
    </Svg>
  );
};
