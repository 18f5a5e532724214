import type { Point } from '@/helpers/sky/projection';
import { usePalette } from '@/theme/PaletteProvider';

import { Stroke } from './Stroke';

interface CrosshairProps {
  center: Point;
}

/** Open in the middle, so that it never hides a star. */
export const Crosshair = ({ center: { x, y } }: CrosshairProps) => {
  const palette = usePalette();
  const path = `M${x - 10} ${y}h6m8 0h6M${x} ${y - 10}v6m0 8v6`;
  return (
    <>
      <Stroke path={path} color={palette.dark} width={3.5} opacity={0.35} />
      <Stroke path={path} color={palette.primary} width={1.5} />
    </>
  );
};
