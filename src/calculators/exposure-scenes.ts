import { i18n } from '@/i18n';

/** Typical exposure values at ISO 100, darkest first. */
const SCENES = [
  { key: 'belowStarlight', exposureValue: -12 },
  { key: 'milkyWay', exposureValue: -7 },
  { key: 'partialMoon', exposureValue: -5 },
  { key: 'fullMoon', exposureValue: -3 },
  { key: 'lateTwilight', exposureValue: 0 },
  { key: 'skyline', exposureValue: 2 },
  { key: 'blueHour', exposureValue: 5 },
  { key: 'brightStreet', exposureValue: 8 },
  { key: 'afterSunset', exposureValue: 10 },
  { key: 'sunset', exposureValue: 12 },
  { key: 'overcast', exposureValue: 13 },
  { key: 'hazy', exposureValue: 14 },
  { key: 'sunny', exposureValue: 15 },
  { key: 'snow', exposureValue: 16 },
  { key: 'aboveDaylight', exposureValue: 19 },
] as const;

/** Names the scene whose typical value is nearest to `exposureValue`. */
export const describeScene = (exposureValue: number): string => {
  const getDifference = (scene: { exposureValue: number }) =>
    Math.abs(scene.exposureValue - exposureValue);
  const { key } = SCENES.reduce((best, scene) =>
    getDifference(scene) < getDifference(best) ? scene : best,
  );
  return i18n.t(`calculators.scenes.${key}`);
};
