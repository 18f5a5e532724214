import { i18n } from '@/i18n';
import type { ShotSearch } from '@/types/shot-search';

import { formatAngle } from '../format';
import { type AngleRange, computeReach } from './reach';
import { formatTolerance } from './search-text';

/** Up to this altitude, a crossing is described as a rise or a set. */
const MAX_HORIZON_ALTITUDE_DEG = 0.5;

/** "between 46° and 134°" or "at 128°" */
const formatAzimuthRange = ({ minDeg, maxDeg }: AngleRange): string => {
  const min = formatAngle(minDeg, 0);
  const max = formatAngle(maxDeg, 0);
  return min === max
    ? i18n.t('shots.noMatch.atAzimuth', { azimuth: min })
    : i18n.t('shots.noMatch.betweenAzimuths', { min, max });
};

/** Says why `search` has no alignment, and what its body can reach. */
export const describeNoAlignment = (search: ShotSearch): string => {
  const { target } = search;
  const body = i18n.t(`shots.bodies.${search.body}`);
  const reach = computeReach(search);

  if (reach.kind !== 'crosses') {
    if (reach.kind === 'staysBelow' && reach.limitAltitudeDeg < 0)
      return i18n.t('shots.noMatch.neverRises', { body });
    const limit = formatAngle(reach.limitAltitudeDeg);
    return i18n.t(`shots.noMatch.${reach.kind}`, { body, limit });
  }

  const { minDeg, maxDeg } = reach.risingAzimuths;
  const risingAzimuthDeg = Math.min(target.azimuthDeg, 360 - target.azimuthDeg);
  if (risingAzimuthDeg >= minDeg && risingAzimuthDeg <= maxDeg) {
    const tolerance = formatTolerance(target.toleranceDeg);
    return i18n.t('shots.noMatch.outsideTolerance', { body, tolerance });
  }

  const azimuths = {
    rising: formatAzimuthRange(reach.risingAzimuths),
    setting: formatAzimuthRange({ minDeg: 360 - maxDeg, maxDeg: 360 - minDeg }),
  };
  if (Math.abs(target.altitudeDeg) <= MAX_HORIZON_ALTITUDE_DEG)
    return i18n.t('shots.noMatch.horizonAzimuths', { body, ...azimuths });
  const altitude = formatAngle(target.altitudeDeg);
  return i18n.t('shots.noMatch.azimuths', { body, altitude, ...azimuths });
};
