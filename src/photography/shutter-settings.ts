const FRACTION_DENOMINATORS = [
  32000, 25000, 20000, 16000, 13000, 10000, 8000, 6400, 5000, 4000, 3200, 2500,
  2000, 1600, 1250, 1000, 800, 640, 500, 400, 320, 250, 200, 160, 125, 100, 80,
  60, 50, 40, 30, 25, 20, 15, 13, 10, 8, 6, 5, 4,
];
const LONG_TIMES_S = [
  0.3, 0.4, 0.5, 0.6, 0.8, 1, 1.3, 1.6, 2, 2.5, 3.2, 4, 5, 6, 8, 10, 13, 15, 20,
  25, 30,
];

/** The third-stop times that cameras offer, shortest first. */
const SETTINGS_S = [
  ...FRACTION_DENOMINATORS.map((denominator) => 1 / denominator),
  ...LONG_TIMES_S,
];

/** Just over half of the widest step in `SETTINGS_S`, from 6 s to 8 s. */
const MAX_ERROR_STOPS = 0.21;
/** 500 / 20 mm on full frame is 24.998 s, which must select 25 s. */
const ROUNDING_TOLERANCE = 1.002;

/** Returns null if `shutterS` is beyond either end of the camera's scale. */
export const findNearestShutterSettingS = (shutterS: number): number | null => {
  const getErrorStops = (settingS: number) =>
    Math.abs(Math.log2(settingS / shutterS));
  const nearestS = SETTINGS_S.reduce((bestS, settingS) =>
    getErrorStops(settingS) < getErrorStops(bestS) ? settingS : bestS,
  );
  return getErrorStops(nearestS) <= MAX_ERROR_STOPS ? nearestS : null;
};

/** Returns the longest setting up to `limitS`, or else the shortest setting. */
export const findLongestShutterSettingS = (limitS: number): number =>
  SETTINGS_S.reduce((bestS, settingS) =>
    settingS <= limitS * ROUNDING_TOLERANCE ? settingS : bestS,
  );
