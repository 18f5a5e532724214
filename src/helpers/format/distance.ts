import type { Units } from '@/types/settings';

import {
  METRES_PER_FOOT,
  METRES_PER_KILOMETRE,
  METRES_PER_MILE,
} from '../units';
import { formatDecimal } from './number';
import { appendUnit, getUnitSymbol } from './quantity';

const SCALES = {
  metric: {
    small: { key: 'm', lengthM: 1 },
    large: { key: 'km', lengthM: METRES_PER_KILOMETRE },
  },
  imperial: {
    small: { key: 'ft', lengthM: METRES_PER_FOOT },
    large: { key: 'mi', lengthM: METRES_PER_MILE },
  },
} as const;

type Scale = (typeof SCALES)[Units]['small' | 'large'];

/** The unit of an elevation or a height: "m" or "ft". */
export const formatElevationUnit = (units: Units): string =>
  getUnitSymbol(SCALES[units].small.key);

/** "1540 m" or "5052 ft". */
export const formatElevation = (elevationM: number, units: Units): string => {
  const { key, lengthM } = SCALES[units].small;
  return appendUnit(formatDecimal(elevationM / lengthM), key);
};

const formatOnScale = (distanceM: number, { key, lengthM }: Scale): string => {
  const value = distanceM / lengthM;
  return appendUnit(formatDecimal(value, value < 10 ? 1 : 0), key);
};

/** "0.4 m", "25 m" or "82 ft". */
export const formatShortDistance = (distanceM: number, units: Units): string =>
  formatOnScale(distanceM, SCALES[units].small);

/** A distance across the ground: "850 m", "1.2 km" or "74 mi". */
export const formatGroundDistance = (
  distanceM: number,
  units: Units,
): string => {
  const { large } = SCALES[units];
  return distanceM < large.lengthM
    ? formatElevation(distanceM, units)
    : formatOnScale(distanceM, large);
};
