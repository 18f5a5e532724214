import { i18n } from '@/i18n';
import type { Units } from '@/types/settings';

import {
  METRES_PER_FOOT,
  METRES_PER_KILOMETRE,
  METRES_PER_MILE,
} from '../units';
import { formatDecimal } from './number';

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

/** "1540 m" or "5052 ft". */
export const formatElevation = (elevationM: number, units: Units): string => {
  const { key, lengthM } = SCALES[units].small;
  return `${formatDecimal(elevationM / lengthM)}\u00a0${i18n.t(`format.lengthUnits.${key}`)}`;
};

/** A distance across the ground: "850 m", "1.2 km" or "74 mi". */
export const formatGroundDistance = (
  distanceM: number,
  units: Units,
): string => {
  const { key, lengthM } = SCALES[units].large;
  if (distanceM < lengthM) return formatElevation(distanceM, units);
  const value = distanceM / lengthM;
  return `${formatDecimal(value, value < 10 ? 1 : 0)}\u00a0${i18n.t(`format.lengthUnits.${key}`)}`;
};
