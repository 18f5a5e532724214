import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { mixColors } from '@/helpers/color';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/theme/PaletteProvider';

import { Glow } from '../pictures/Glow';
import { MilkyWayBand } from '../pictures/MilkyWayBand';
import { SkyGradient } from '../pictures/SkyGradient';
import { StarField } from '../pictures/StarField';

const BOUNDS = { x: 0, y: -120, width: 360, height: 320 };
const OUTER_AFTERGLOW = [{ cx: 50, cy: 172, rx: 260, ry: 90 }];
const INNER_AFTERGLOW = [{ cx: 50, cy: 172, rx: 160, ry: 52 }];

const MOON = 'M72 66a10 10 0 1 0 16 10a10.6 10.6 0 0 1-16-10Z';
const FAR_RIDGE =
  'M0 158l18-6 14 5 22 4 20-9 12 2 24-17 9 6 8-3 21 16 17-5 23 11 26 3 30-2 28 2 22-11 11 3 21-15 13 9 21 7V200H0Z';
const MIDDLE_RIDGE =
  'M0 168l26 5 28-6 34 9 38-10 30 7 52 3 70-3 44-9 38 6V200H0Z';
const NEAR_RIDGE = 'M0 190q70-8 130-3t84-13q30-11 62-1t84 10V200H0Z';
const TRIPOD = 'M244 134v36M244 140l-12 31M244 140l12 31';
const CAMERA =
  'M237 124h3l2-3h4l2 3h3q2 0 2 2v7q0 2-2 2h-14q-2 0-2-2v-7q0-2 2-2Z';

/** Grows into spare height, so unlike a `Figure` it measures both dimensions. */
export const DuskIllustration = memo(function DuskIllustration() {
  const { t } = useTranslation();
  const { astronomical, core, dark, nautical, primary, sun } = usePalette();
  const { size, onLayout } = useLayoutSize();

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
          viewBox={`${BOUNDS.x} ${BOUNDS.y} ${BOUNDS.width} ${BOUNDS.height}`}
          preserveAspectRatio="xMidYMax slice"
        >
          <SkyGradient
            bounds={BOUNDS}
            colors={[
              dark,
              mixColors(dark, astronomical, 0.45),
              mixColors(dark, astronomical, 0.9),
              nautical,
            ]}
          />
          <G transform="translate(226 66) rotate(56) scale(0.8)">
            <MilkyWayBand />
          </G>
          <StarField bounds={BOUNDS} opacity={0.8} />
          <Glow color={core} opacity={0.8} ellipses={OUTER_AFTERGLOW} />
          <Glow color={sun} opacity={1} ellipses={INNER_AFTERGLOW} />
          <Path d={MOON} fill={primary} />
          <Path d={FAR_RIDGE} fill={astronomical} />
          <Path d={MIDDLE_RIDGE} fill={dark} fillOpacity={0.5} />
          <Path d={NEAR_RIDGE} fill={dark} />
          <Path d={TRIPOD} stroke={dark} strokeWidth={1.8} />
          <Path d={CAMERA} fill={dark} />
        </Svg>
      )}
    </View>
  );
});
