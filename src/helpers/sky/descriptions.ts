import type { Body, HorizontalCoordinates } from '@/astronomy';
import { i18n } from '@/i18n';

import { formatAngle, formatBearing, joinFacts } from '../format';

/** "21.4° high" or "12.6° below". */
const describeAltitude = (altitudeDeg: number): string =>
  i18n.t(altitudeDeg < 0 ? 'skyScene.below' : 'skyScene.high', {
    angle: formatAngle(Math.abs(altitudeDeg)),
  });

/** "Core · 21.4° high" */
export const describeBodyHeight = (body: Body, altitudeDeg: number): string =>
  joinFacts(i18n.t(`common.bodies.${body}`), describeAltitude(altitudeDeg));

/** "169° S · 21.4° high" */
export const describeDirection = ({
  azimuthDeg,
  altitudeDeg,
}: HorizontalCoordinates): string =>
  joinFacts(formatBearing(azimuthDeg), describeAltitude(altitudeDeg));

/** One sentence per body, for the summary of a drawing. */
export const describeBodies = (
  bodies: (HorizontalCoordinates & { body: Body })[],
): string =>
  bodies
    .map(({ body, azimuthDeg, altitudeDeg }) =>
      i18n.t('skyScene.bodySummary', {
        name: i18n.t(`common.bodies.${body}`),
        bearing: formatBearing(azimuthDeg),
        height: describeAltitude(altitudeDeg),
      }),
    )
    .join(' ');
