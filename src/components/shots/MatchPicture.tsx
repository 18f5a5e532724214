import { Path, Polyline, Svg } from 'react-native-svg';

import { computeMatchPictureLayout } from '@/helpers/shots/match-picture';
import { usePalette } from '@/theme/PaletteProvider';
import type { ShotMatch, ShotSearch } from '@/types/shot-search';

import { MatchBody } from './MatchBody';
import { SkyTile } from './SkyTile';

const CROSSHAIR_PATH = 'M-7 0H-2.5M2.5 0H7M0 -7V-2.5M0 2.5V7';

/** The ground, with a peak of `peakHalfWidth` whose top is the target. */
const createSkylinePath = (
  size: number,
  horizonY: number,
  peakHalfWidth: number,
): string =>
  [
    `M${-size} ${size}V${horizonY}H${-peakHalfWidth}`,
    peakHalfWidth > 0 ? `L0 0L${peakHalfWidth} ${horizonY}` : '',
    `H${size}V${size}Z`,
  ].join('');

interface MatchPictureProps {
  search: ShotSearch;
  match: ShotMatch;
  size: number;
}

/** The body and its path as the camera sees them, centred on the target. */
export const MatchPicture = ({ search, match, size }: MatchPictureProps) => {
  const palette = usePalette();
  const layout = computeMatchPictureLayout(search, match, size);
  const horizonY = Math.min(layout.horizonY, size);
  const peakHalfWidth = search.target.landmark ? horizonY * 0.6 : 0;

  return (
    <SkyTile lightPhase={match.lightPhase} size={size}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      >
        <Polyline
          points={layout.path.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette[search.body]}
          strokeOpacity={0.7}
          strokeDasharray="2 4"
        />
        <MatchBody body={search.body} layout={layout} />
        <Path
          d={createSkylinePath(size, horizonY, peakHalfWidth)}
          fill={palette.page}
          stroke={palette.horizon}
          strokeOpacity={0.6}
        />
        <Path
          d={CROSSHAIR_PATH}
          stroke={palette.dark}
          strokeOpacity={0.6}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d={CROSSHAIR_PATH}
          stroke={palette.accent}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </SkyTile>
  );
};
