import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { SvgLabel } from '@/components/SvgLabel';
import { getMapColors } from '@/theme/map-colors';
import { usePalette } from '@/theme/PaletteProvider';

// The origin of every path is the centre of the map.
const PARK_PATH =
  'M-200-200H-10C0-150-30-110 10-70S60-10 35 35-30 70-45 120-110 170-200 150Z';
const LAKE_PATH =
  'M70-92C78-118 104-112 116-140S160-170 200-190V-92C184-80 176-98 160-84S140-56 122-68 84-62 70-92Z';
const RIVER_PATH =
  'M85-88C40-92 30-62-8-66S-70-66-58-34-14-22-20 2-66 6-84 26-74 76-116 92-170 120-200 176';
const HIGHWAY_PATH = 'M10-200C24-140 56-110 58-60S92 10 76 70 40 150 52 200';
const ROADS_PATH =
  'M66-26C110-34 140-10 200-22M79 44C120 48 150 84 200 92M78 16C50 22 30 2 0 0M104-28 112 54M134-22 142 20 132 64M79 10 142 20 200 34M56 130C10 120-20 160-70 200';
const CONTOUR_PATH =
  'M-44-6C-42-30-16-26 0-36S40-30 38-8 52 24 24 30-8 22-22 28-46 14-44-6Z';
const CONTOUR_SCALES = [0.25, 0.55, 0.9, 1.3];
const HILL_TRANSFORMS = [
  'translate(-138 -52)',
  'translate(-8 88) rotate(150)',
  'translate(150 140) rotate(60)',
  'translate(-80 -160) rotate(200)',
];
const MARKER_PATH = 'M0 0C-4-9-12-15-12-24A12 12 0 0 1 12-24C12-15 4-9 0 0Z';

interface MapDrawingProps {
  hasMarker: boolean;
}

/** A sketch of the area around the default `mapCoordinates`. */
export const MapDrawing = ({ hasMarker }: MapDrawingProps) => {
  const palette = usePalette();
  const colors = getMapColors(palette);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-200 -200 400 400"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect x={-200} y={-200} width={400} height={400} fill={colors.land} />
      <Path d={PARK_PATH} fill={colors.park} />
      <Path d={LAKE_PATH} fill={colors.water} />
      <G fill="none" strokeLinecap="round">
        {HILL_TRANSFORMS.flatMap((transform) =>
          CONTOUR_SCALES.map((scale) => (
            <Path
              key={`${transform} ${scale}`}
              d={CONTOUR_PATH}
              transform={`${transform} scale(${scale})`}
              stroke={palette.horizon}
              strokeOpacity={0.16}
              strokeWidth={1 / scale}
            />
          )),
        )}
        <Path d={RIVER_PATH} stroke={colors.water} strokeWidth={10} />
        <Path d={ROADS_PATH} stroke={colors.road} strokeWidth={1.5} />
        <Path d={HIGHWAY_PATH} stroke={colors.highway} strokeWidth={3} />
      </G>
      <SvgLabel x={150} y={-104}>
        Lake Powell
      </SvgLabel>
      <SvgLabel x={-128} y={12}>
        Glen Canyon
      </SvgLabel>
      <SvgLabel x={162} y={8} isStrong>
        Page
      </SvgLabel>
      {hasMarker && (
        <>
          <Circle r={14} fill={palette.accent} opacity={0.2} />
          <Path d={MARKER_PATH} fill={palette.accent} />
          <Circle cy={-24} r={4.5} fill={palette.page} />
        </>
      )}
    </Svg>
  );
};
