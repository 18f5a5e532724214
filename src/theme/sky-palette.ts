import { type Palette, RED_PALETTE } from './palette';

/** The altitudes of the colours in each gradient, from the horizon up. */
export const GRADIENT_ALTITUDES_DEG = [0, 4, 11, 25, 55];

/** Keeps the brightest sky dark enough for red text and markers. */
const RED_SKY_GAIN = 0.3;
const RED_GLOW_GAIN = 0.7;

type ColorFilter = (color: string) => string;

const createSkyPalette = (filterSky: ColorFilter, filterGlow: ColorFilter) => {
  const parseGradient = (colors: string) => colors.split(' ').map(filterSky);
  const createKeyframe = (
    sunAltitudeDeg: number,
    towardSun: string,
    awayFromSun: string,
  ) => ({
    sunAltitudeDeg,
    towardSun: parseGradient(towardSun),
    awayFromSun: parseGradient(awayFromSun),
  });

  return {
    keyframes: [
      createKeyframe(
        -18,
        '#1f2f4a #192640 #121a36 #0b102a #060817',
        '#1f2f4a #192640 #121a36 #0b102a #060817',
      ),
      createKeyframe(
        -11,
        '#6b5560 #34466e #1b2d5c #101b45 #090f2b',
        '#222f55 #1b284e #141f46 #0d1638 #080d26',
      ),
      createKeyframe(
        -5,
        '#f08a4b #b98a8c #4f6cb3 #22459c #112768',
        '#2b3f80 #35478f #3a4a9a #1f3a8a #10235e',
      ),
      createKeyframe(
        -1,
        '#ff7a33 #fba557 #d9a08c #6679b5 #27468f',
        '#55659f #a583ab #cf9aae #6679b5 #27468f',
      ),
      createKeyframe(
        4,
        '#f7843a #f8ab5e #e0b096 #7390c2 #2c5aa6',
        '#e6b79b #dcc0b0 #9fb2cf #5c8ac6 #2c5aa6',
      ),
      createKeyframe(
        13,
        '#d3e4ee #a9cfee #74b0e8 #3f88d8 #1f5fba',
        '#c3dcef #9cc7ec #68a7e4 #3880d3 #1c59b3',
      ),
    ],
    moonlitGradient: parseGradient('#3d5578 #31496f #243b63 #192c52 #101d3d'),
    twilightGlow: filterSky('#ffc46b'),
    sunGlow: filterGlow('#fff3d1'),
    sunDisc: filterGlow('#fffdf2'),
    moonGlow: filterGlow('#b9cdf2'),
    moonDisc: filterGlow('#f6f4ea'),
    moonMaria: filterSky('#3b4763'),
    star: filterGlow('#f2f5ff'),
    orangeStar: filterGlow('#ffc592'),
    haze: filterGlow('#7b84bd'),
    bulge: filterGlow('#cf9478'),
    starCloud: filterGlow('#fbe3c8'),
    dust: filterSky('#16121f'),
  };
};

/** Returns a filter that turns the luma of a `#rrggbb` colour into red. */
const createRedFilter =
  (gain: number): ColorFilter =>
  (color) => {
    const value = parseInt(color.slice(1), 16);
    const luma =
      0.3 * (value >> 16) + 0.59 * ((value >> 8) & 255) + 0.11 * (value & 255);
    const red = Math.round(luma * gain);
    return `#${red.toString(16).padStart(2, '0')}0000`;
  };

const keepColor: ColorFilter = (color) => color;

export type SkyPalette = ReturnType<typeof createSkyPalette>;

const DEFAULT_SKY_PALETTE = createSkyPalette(keepColor, keepColor);
const RED_SKY_PALETTE = createSkyPalette(
  createRedFilter(RED_SKY_GAIN),
  createRedFilter(RED_GLOW_GAIN),
);

/** Returns the colours of the drawn sky that go with `palette`. */
export const getSkyPalette = (palette: Palette): SkyPalette =>
  palette === RED_PALETTE ? RED_SKY_PALETTE : DEFAULT_SKY_PALETTE;
