import { G, Path, Polyline, Rect, Svg } from 'react-native-svg';

import { computeMatchPictureLayout } from '@/helpers/shots/match-picture';
import { usePalette } from '@/theme/PaletteProvider';
import type { ShotMatch, ShotSearch } from '@/types/shot-search';

import { SkyTile } from '../SkyTile';
import { MatchBody } from './MatchBody';

const SIZE = 92;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;

const CROSSHAIR_PATH = 'M-7 0H-3M3 0H7M0 -7V-3M0 3V7';

/** A symbolic peak with its top at the origin. */
const LANDMARK_PATH =
  'M-48 48V42L-33 38L-24 30L-18 28L-11 15L-7 12L0 0L5 8L7 16L14 25L19 24L28 35L48 40V48Z';

interface MatchPictureProps {
  search: ShotSearch;
  match: ShotMatch;
}

/** The body and its path as the camera sees them, centred on the target. */
export const MatchPicture = ({ search, match }: MatchPictureProps) => {
  const palette = usePalette();
  const { body, site, target } = search;
  const layout = computeMatchPictureLayout(search, match, SIZE);

  return (
    <SkyTile
      observer={site}
      instantMs={match.instantMs}
      azimuthDeg={target.azimuthDeg}
      size={SIZE}
      horizonY={SIZE / 2 + layout.horizonY}
    >
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        <Polyline
          points={layout.path.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette.primary}
          strokeOpacity={0.55}
          strokeDasharray="2 4"
        />
        <MatchBody body={body} layout={layout} />
        {/* Translucent, so that a body below the target stays visible. */}
        <G fill={palette.dark} stroke={palette.outline} opacity={0.8}>
          {target.landmark && <Path d={LANDMARK_PATH} />}
          <Rect x={-SIZE / 2} y={layout.horizonY} width={SIZE} height={SIZE} />
        </G>
        <G strokeLinecap="round">
          <Path
            d={CROSSHAIR_PATH}
            stroke={palette.dark}
            strokeOpacity={0.5}
            strokeWidth={3}
          />
          <Path d={CROSSHAIR_PATH} stroke={palette.accent} strokeWidth={1.5} />
        </G>
      </Svg>
    </SkyTile>
  );
};
