import { memo } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import {
  type Body,
  computeLightPhase,
  computeMoonPhase,
  computePosition,
  type LightPhase,
  type Observer,
} from '@/astronomy';
import { usePalette } from '@/theme/PaletteProvider';

import { MoonGlyph } from './MoonGlyph';
import { SkyTile } from './SkyTile';

const SIZE = 56;
const DISC_RADIUS = 7;
const FAR_RIDGE_PATH = 'M0 41L12 31 21 39 27 36 40 44 56 37V56H0Z';
const NEAR_RIDGE_PATH = 'M0 48L16 43 32 49 46 45 56 47V56H0Z';
/** Each short stroke is drawn as one round star. */
const STARS_PATH =
  'M10 12h.1M24 7h.1M20 22h.1M35 16h.1M46 9h.1M47 25h.1M33 29h.1';

const SCENES: Record<LightPhase, { sunY?: number; starOpacity: number }> = {
  day: { sunY: 17, starOpacity: 0 },
  golden: { sunY: 38, starOpacity: 0 },
  blue: { starOpacity: 0 },
  nautical: { starOpacity: 0.4 },
  astronomical: { starOpacity: 0.7 },
  dark: { starOpacity: 1 },
};

interface LightThumbnailProps {
  observer: Observer;
  instantMs: number;
  /** The body to face. */
  body?: Body;
}

/** A decorative landscape in the light at `instantMs`. */
export const LightThumbnail = memo(function LightThumbnail({
  observer,
  instantMs,
  body = 'sun',
}: LightThumbnailProps) {
  const palette = usePalette();
  const { sunY, starOpacity } = SCENES[computeLightPhase(observer, instantMs)];

  return (
    <SkyTile
      observer={observer}
      instantMs={instantMs}
      azimuthDeg={computePosition(body, observer, instantMs).azimuthDeg}
      size={SIZE}
    >
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={STARS_PATH}
          stroke={palette.moon}
          strokeLinecap="round"
          strokeOpacity={starOpacity}
          strokeWidth={1.5}
        />
        {body === 'sun' && sunY !== undefined && (
          <Circle cx={38} cy={sunY} r={DISC_RADIUS} fill={palette.sun} />
        )}
        <Path d={FAR_RIDGE_PATH} fill={palette.raised} />
        <Path d={NEAR_RIDGE_PATH} fill={palette.dark} />
      </Svg>
      {body === 'moon' && (
        <View className="absolute right-3 top-3">
          <MoonGlyph
            {...computeMoonPhase(instantMs)}
            lat={observer.lat}
            size={2 * DISC_RADIUS}
          />
        </View>
      )}
    </SkyTile>
  );
});
