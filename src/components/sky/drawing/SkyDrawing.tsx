import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { SkyFrame } from '@/helpers/sky/frame';
import { usePalette } from '@/theme/PaletteProvider';

import { ArcLayer } from './ArcLayer';
import { CompassLabels } from './CompassLabels';
import { GlowLayer } from './GlowLayer';
import { HaloLayer } from './HaloLayer';
import { LabelLayer } from './LabelLayer';
import { MarkerLayer } from './MarkerLayer';
import { SkyCanvas } from './SkyCanvas';
import { SkyGradient } from './SkyGradient';
import { StarLayer } from './StarLayer';
import { Stroke } from './Stroke';

/** Dims a daylight camera image enough to show the night that is being planned. */
const CAMERA_NIGHT_OPACITY = 0.6;
const CAMERA_GROUND_OPACITY = 0.35;

interface SkyDrawingProps {
  frame: SkyFrame;
  /** SVG elements drawn below the labels. */
  children?: ReactNode;
}

/** Draws Plan's preview, the sky map and the overlay on the camera image. */
export const SkyDrawing = ({ frame, children }: SkyDrawingProps) => {
  const palette = usePalette();
  const { style, view, lighting, horizon, markers, moon } = frame;
  const isOverlay = style === 'camera' || style === 'alignment';

  const background = (
    <>
      {style !== 'alignment' && (
        <SkyGradient
          frame={frame}
          opacity={isOverlay ? CAMERA_NIGHT_OPACITY * lighting.darkness : 1}
        />
      )}
      <GlowLayer glows={frame.glows} />
      {!isOverlay && <HaloLayer markers={markers} lighting={lighting} />}
    </>
  );

  return (
    <SkyCanvas viewport={view} background={background}>
      <StarLayer batches={frame.starBatches} />
      <ArcLayer arcs={frame.arcs} isOutlined={isOverlay} />
      <MarkerLayer
        markers={markers.filter(({ isUp }) => isUp)}
        moon={moon}
        isHollow={isOverlay}
      />
      <Path
        d={horizon.groundPath}
        fill={palette.page}
        fillOpacity={isOverlay ? CAMERA_GROUND_OPACITY : 1}
      />
      <MarkerLayer
        markers={markers.filter(({ isUp }) => !isUp)}
        moon={moon}
        isHollow={isOverlay}
      />
      <Stroke path={horizon.linePath} color={palette.horizon} width={1} />
      <CompassLabels labels={horizon.compassLabels} />
      {children}
      <LabelLayer
        labels={frame.labels}
        darkness={isOverlay ? 0 : lighting.darkness}
      />
    </SkyCanvas>
  );
};
