import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
} from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/theme/PaletteProvider';

import {
  CAMERA_PATH,
  FAR_RIDGE_PATH,
  MIDDLE_RIDGE_PATH,
  MOON_PATH,
  NEAR_RIDGE_PATH,
  STARS,
  TRIPOD_PATH,
  VIEW_BOX,
} from './dusk-shapes';

const GLOW_COLORS = ['moon', 'core', 'sun', 'dark'] as const;

/** Grows into spare height, so unlike a `Figure` it measures both dimensions. */
export const DuskIllustration = memo(function DuskIllustration() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { size, onLayout } = useLayoutSize();
  const idPrefix = useId();
  const getGradientUrl = (name: string) => `url(#${idPrefix}${name})`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('purchase.illustration')}
      className="max-h-80 min-h-16 grow overflow-hidden rounded-xl border border-outline"
      onLayout={onLayout}
    >
      {size && (
        <Svg
          {...size}
          style={StyleSheet.absoluteFill}
          viewBox={`${VIEW_BOX.x} ${VIEW_BOX.y} ${VIEW_BOX.width} ${VIEW_BOX.height}`}
          preserveAspectRatio="xMidYMax slice"
        >
          <Defs>
            <LinearGradient id={`${idPrefix}sky`} x2={0} y2={1}>
              <Stop offset={0} stopColor={palette.dark} />
              <Stop offset={0.68} stopColor={palette.astronomical} />
              <Stop offset={0.9} stopColor={palette.nautical} />
            </LinearGradient>
            {GLOW_COLORS.map((color) => (
              <RadialGradient key={color} id={`${idPrefix}${color}`}>
                <Stop offset={0} stopColor={palette[color]} />
                <Stop
                  offset={0.45}
                  stopColor={palette[color]}
                  stopOpacity={0.4}
                />
                <Stop offset={1} stopColor={palette[color]} stopOpacity={0} />
              </RadialGradient>
            ))}
          </Defs>
          <Rect {...VIEW_BOX} fill={getGradientUrl('sky')} />

          {/* Milky Way */}
          <G transform="translate(218 62) rotate(56)">
            <Ellipse
              rx={300}
              ry={52}
              fill={getGradientUrl('moon')}
              opacity={0.3}
            />
            <Ellipse
              rx={150}
              ry={36}
              fill={getGradientUrl('core')}
              opacity={0.5}
            />
            <Ellipse
              rx={70}
              ry={20}
              fill={getGradientUrl('sun')}
              opacity={0.3}
            />
            <Ellipse
              cx={-45}
              cy={-4}
              rx={105}
              ry={7}
              fill={getGradientUrl('dark')}
              opacity={0.45}
            />
            <Ellipse
              cx={25}
              cy={4}
              rx={60}
              ry={6}
              fill={getGradientUrl('dark')}
              opacity={0.35}
            />
          </G>
          {STARS.map((star, index) => (
            <Circle key={index} {...star} fill={palette.primary} />
          ))}

          {/* Afterglow */}
          <G transform="translate(50 172)">
            <Ellipse
              rx={260}
              ry={90}
              fill={getGradientUrl('core')}
              opacity={0.85}
            />
            <Ellipse rx={160} ry={52} fill={getGradientUrl('sun')} />
          </G>
          <Path d={MOON_PATH} fill={palette.primary} />

          <Path d={FAR_RIDGE_PATH} fill={palette.astronomical} />
          <Path d={MIDDLE_RIDGE_PATH} fill={palette.dark} opacity={0.5} />
          <Path d={NEAR_RIDGE_PATH} fill={palette.dark} />
          <Path d={TRIPOD_PATH} stroke={palette.dark} strokeWidth={1.8} />
          <Path d={CAMERA_PATH} fill={palette.dark} />
        </Svg>
      )}
    </View>
  );
});
