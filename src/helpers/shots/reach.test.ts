import { applyRefraction, computePosition } from '@/astronomy';
import { findCrossings } from '@/astronomy/crossings';

import {
  AMMERSEE,
  BALANCED_ROCK,
  LAKE_TEKAPO,
} from '../../../dev/sample-places';
import { createDirection, createSearch } from '../../../test/shot-search';
import { computeReach } from './reach';

describe('computeReach', () => {
  it.each([
    ['sun', -0.57, AMMERSEE],
    ['moon', -0.57, AMMERSEE],
    ['moon', 12, LAKE_TEKAPO],
    ['core', 15, BALANCED_ROCK],
  ])(
    'is within 0.3° of the extreme azimuths at which the %s climbs through %d°',
    (body, altitudeDeg, site) => {
      const search = createSearch(
        body,
        createDirection(0, applyRefraction(altitudeDeg)),
        { site },
      );
      const azimuthsDeg = findCrossings(
        body,
        site,
        { altitudeDeg },
        search.interval,
      )
        .filter(({ isRising }) => isRising)
        .map(
          ({ instantMs }) => computePosition(body, site, instantMs).azimuthDeg,
        );

      const { minDeg, maxDeg } = computeReach(search).risingAzimuths;

      expect(Math.abs(minDeg - Math.min(...azimuthsDeg))).toBeLessThan(0.3);
      expect(Math.abs(maxDeg - Math.max(...azimuthsDeg))).toBeLessThan(0.3);
    },
  );
});
