import { Fragment } from 'react';

import type { ProjectedArc } from '@/helpers/sky/arc-projection';
import { usePalette } from '@/theme/PaletteProvider';

import { Stroke } from './Stroke';

const LINE_WIDTHS = { sun: 1.5, moon: 1.3, core: 1.8 };

interface ArcLayerProps {
  /** The first is the subject's, and is drawn strongest. */
  arcs: ProjectedArc[];
  /** Keeps the lines legible over any camera image. */
  isOutlined?: boolean;
}

export const ArcLayer = ({ arcs, isOutlined = false }: ArcLayerProps) => {
  const palette = usePalette();

  return arcs.map(({ body, path, hourDotsPath, hourDotDiameter }, index) => (
    <Fragment key={body}>
      {isOutlined && (
        <Stroke
          path={path}
          color={palette.dark}
          width={LINE_WIDTHS[body] + 2}
          opacity={0.35}
        />
      )}
      <Stroke
        path={path}
        color={palette[body]}
        width={LINE_WIDTHS[body]}
        opacity={index === 0 || isOutlined ? 1 : 0.6}
      />
      <Stroke
        path={hourDotsPath}
        color={palette[body]}
        width={hourDotDiameter}
      />
    </Fragment>
  ));
};
