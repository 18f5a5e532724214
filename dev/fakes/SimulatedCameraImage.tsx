import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { computePosition, toHorizonVector } from '@/astronomy';
import { mixColors } from '@/helpers/color';
import { createRange, toRadians } from '@/helpers/math';
import { rollAttitude } from '@/helpers/sky/attitude';
import { computeRamp } from '@/helpers/sky/lighting';
import {
  createLevelAttitude,
  projectDirection,
  type SkyView,
} from '@/helpers/sky/projection';
import { createLinePath } from '@/helpers/sky/svg-path';
import { createCameraView } from '@/helpers/sky/views';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { CAMERA_FIELD_OF_VIEW_DEG } from '@/types/sky';

import type { PhoneScenario } from './attitude';

const HILLS_WIDTH_DEG = 130;
const OFFSCREEN_DISTANCE = 9000;

const createHillsPath = (phoneAzimuthDeg: number, view: SkyView): string => {
  const ridge = createRange(HILLS_WIDTH_DEG).flatMap((index) => {
    const azimuthDeg =
      Math.round(phoneAzimuthDeg - HILLS_WIDTH_DEG / 2) + index;
    const computeWave = (count: number) =>
      Math.sin(toRadians(azimuthDeg * count));
    const altitudeDeg =
      2.2 +
      1.2 * computeWave(7) +
      0.6 * computeWave(19) +
      0.2 * computeWave(53);
    return (
      projectDirection(toHorizonVector({ azimuthDeg, altitudeDeg }), view) ?? []
    );
  });
  return createLinePath(
    ...ridge,
    { x: OFFSCREEN_DISTANCE, y: OFFSCREEN_DISTANCE },
    { x: -OFFSCREEN_DISTANCE, y: OFFSCREEN_DISTANCE },
  );
};

interface SimulatedCameraImageProps {
  phone: PhoneScenario;
  nowMs: number;
}

/** Hills, the sun and the moon where the phone really points, whatever its compass says. */
export const SimulatedCameraImage = ({
  phone,
  nowMs,
}: SimulatedCameraImageProps) => {
  const { size, onLayout } = useLayoutSize();
  const sun = computePosition('sun', phone.gpsCoordinates, nowMs);
  const moon = computePosition('moon', phone.gpsCoordinates, nowMs);
  const daylight = computeRamp(sun.altitudeDeg, -8, 6);
  const attitude = rollAttitude(
    createLevelAttitude({
      azimuthDeg: phone.phoneAzimuthDeg,
      altitudeDeg: phone.phoneAltitudeDeg,
    }),
    -phone.phoneRollDeg,
  );
  const view =
    size && createCameraView(attitude, size, CAMERA_FIELD_OF_VIEW_DEG.assumed);
  const backgroundColor = mixColors('#07080d', '#7fa9d4', daylight);

  return (
    <View
      testID="camera-image"
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    >
      {view && (
        <Svg width={view.width} height={view.height}>
          {[sun, moon].map((position, index) => {
            const point = projectDirection(toHorizonVector(position), view);
            return (
              point && (
                <Circle
                  key={index}
                  cx={point.x}
                  cy={point.y}
                  r={8}
                  fill="white"
                />
              )
            );
          })}
          <Path
            d={createHillsPath(phone.phoneAzimuthDeg, view)}
            fill={mixColors('#000000', '#6b5140', daylight)}
          />
        </Svg>
      )}
    </View>
  );
};
