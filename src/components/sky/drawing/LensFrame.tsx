import { Path, Rect } from 'react-native-svg';

import type { SkyView } from '@/helpers/sky/projection';
import { computeSpan, type LensCoverage } from '@/helpers/sky/views';
import { usePalette } from '@/theme/PaletteProvider';

interface LensFrameProps {
  view: SkyView;
  lens: LensCoverage;
}

/** Outlines what `lens` covers and dims the rest. */
export const LensFrame = ({ view, lens }: LensFrameProps) => {
  const palette = usePalette();
  const width = view.focalLengthPx * computeSpan(lens.widthDeg);
  const height = view.focalLengthPx * computeSpan(lens.heightDeg);
  const x = view.center.x - width / 2;
  const y = view.center.y - height / 2;

  return (
    <>
      <Path
        d={`M0 0H${view.width}V${view.height}H0ZM${x} ${y}h${width}v${height}h${-width}Z`}
        fillRule="evenodd"
        fill={palette.dark}
        fillOpacity={0.5}
      />
      <Rect
        testID="lens-frame"
        x={x}
        y={y}
        width={width}
        height={height}
        rx={2}
        fill="none"
        stroke={palette.primary}
        strokeWidth={1.5}
      />
    </>
  );
};
