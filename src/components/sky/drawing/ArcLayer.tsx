import { Fragment } from 'react';

import type { ProjectedArc } from '@/helpers/sky/arc-projection';
import { usePalette } from '@/theme/PaletteProvider';

import { Stroke } from './Stroke';

const LINE_WIDTHS = { sun: 1.5, moon: 1.3, core: 1.8 };

interface ArcLayerProps {
  /** The first is the subject's, and is drawn strongest. */
  arcs: ProjectedArc[];
}

export const ArcLayer = ({ arcs }: ArcLayerProps) => {
  const palette = usePalette();

  return arcs.map(({ body, path, hourDotsPath }, index) => (
    <Fragment key={body}>
      <Stroke
        path={path}
        color={palette[body]}
        width={LINE_WIDTHS[body]}
        opacity={index === 0 ? 1 : 0.6}
      />
      <Stroke path={hourDotsPath} color={palette[body]} width={5.5} />
    </Fragment>
  ));
};
