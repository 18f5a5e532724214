import { i18n } from '@/i18n';
import type { Units } from '@/types/settings';
import type { ShotSearch, ShotTarget } from '@/types/shot-search';

import {
  formatAngle,
  formatAzimuth,
  formatCompassPoint,
  formatGroundDistance,
  joinFacts,
} from '../format';

/** "0.25°" or "1°" */
export const formatTolerance = (toleranceDeg: number): string =>
  `${toleranceDeg}°`;

/** "113.0° ESE" */
export const formatDirection = (azimuthDeg: number): string =>
  `${formatAzimuth(azimuthDeg)}\u00a0${formatCompassPoint(azimuthDeg)}`;

/** "113.0° ESE · 2.4° high · 2.8 km away" */
export const describeTarget = (
  { azimuthDeg, altitudeDeg, landmark }: ShotTarget,
  units: Units,
): string =>
  joinFacts(
    formatDirection(azimuthDeg),
    i18n.t('shots.target.altitude', { altitude: formatAngle(altitudeDeg) }),
    landmark &&
      i18n.t('shots.target.distance', {
        distance: formatGroundDistance(landmark.groundDistanceM, units),
      }),
  );

/** "From Balanced Rock · Next 2 years · Within 1°" */
export const describeSearch = ({ site, period, target }: ShotSearch): string =>
  joinFacts(
    i18n.t('shots.results.site', { name: site.name }),
    i18n.t(`shots.periods.${period}`),
    i18n.t('shots.results.tolerance', {
      tolerance: formatTolerance(target.toleranceDeg),
    }),
  );

/** "24 matches" or "3 of 24 matches" */
export const describeMatchCount = (
  listedCount: number,
  totalCount: number,
): string => {
  const total = i18n.t('shots.results.count', { count: totalCount });
  return listedCount === totalCount
    ? total
    : i18n.t('shots.results.filteredCount', { listedCount, total });
};

/** Returns the field text for a route param; empty if `param` is no number. */
export const formatAngleParam = (param: string): string => {
  const angleDeg = Number(param);
  return Number.isFinite(angleDeg) ? String(Number(angleDeg.toFixed(2))) : '';
};
