import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import type { LightPhase } from '@/astronomy';
import type { ColorToken } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';

const SIZE = 56;
const FAR_RIDGE_PATH = 'M0 41L12 31 21 39 27 36 40 44 56 37V56H0Z';
const NEAR_RIDGE_PATH = 'M0 48L16 43 32 49 46 45 56 47V56H0Z';
/** Each short stroke is drawn as one round star. */
const STARS_PATH =
  'M10 12h.1M24 7h.1M20 22h.1M35 16h.1M46 9h.1M47 25h.1M33 29h.1';

interface Scene {
  zenith: ColorToken;
  horizon: ColorToken;
  sunY?: number;
  starOpacity?: number;
}

const SCENES: Record<LightPhase, Scene> = {
  day: { zenith: 'nautical', horizon: 'day', sunY: 17 },
  golden: { zenith: 'astronomical', horizon: 'golden', sunY: 38 },
  blue: { zenith: 'astronomical', horizon: 'blue' },
  nautical: { zenith: 'astronomical', horizon: 'nautical', starOpacity: 0.4 },
  astronomical: { zenith: 'dark', horizon: 'nautical', starOpacity: 0.7 },
  dark: { zenith: 'dark', horizon: 'astronomical', starOpacity: 1 },
};

interface LightThumbnailProps {
  lightPhase: LightPhase;
}

/** Decorative: the text beside it names `lightPhase`. */
export const LightThumbnail = memo(function LightThumbnail({
  lightPhase,
}: LightThumbnailProps) {
  const palette = usePalette();
  const { zenith, horizon, sunY, starOpacity } = SCENES[lightPhase];

  return (
    <LinearGradient
      colors={[palette[zenith], palette[horizon]]}
      locations={[0, 0.9]}
      style={{ width: SIZE, height: SIZE, borderRadius: 8, overflow: 'hidden' }}
    >
      <Svg width={SIZE} height={SIZE}>
        {starOpacity !== undefined && (
          <Path
            d={STARS_PATH}
            stroke={palette.moon}
            strokeLinecap="round"
            strokeOpacity={starOpacity}
            strokeWidth={1.5}
          />
        )}
        {sunY !== undefined && (
          <Circle cx={38} cy={sunY} r={7} fill={palette.sun} />
        )}
        <Path d={FAR_RIDGE_PATH} fill={palette.raised} />
        <Path d={NEAR_RIDGE_PATH} fill={palette.dark} />
      </Svg>
    </LinearGradient>
  );
});
