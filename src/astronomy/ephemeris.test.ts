import { DAY_MS } from '@/helpers/duration';
import { createRange } from '@/helpers/math';
import { computeSeparationDeg } from '@/helpers/vector';

import { computeGeocentricVector } from './ephemeris';
import { computeEphemerisSample } from './ephemeris-sample';

// 1970 to 2100. None is at midnight, where a moon sample can be interpolated.
const INSTANTS_MS = createRange(300).map(
  (index) => Math.round(index * 159.37 * DAY_MS) + 1,
);

describe('computeGeocentricVector', () => {
  it.each(['sun', 'moon', 'core'])(
    'keeps the %s within 0.001° of astronomy-engine',
    (body) => {
      const errorsDeg = INSTANTS_MS.map((instantMs) =>
        computeSeparationDeg(
          computeGeocentricVector(body, instantMs),
          computeEphemerisSample(body, instantMs),
        ),
      );

      expect(Math.max(...errorsDeg)).toBeLessThan(0.001);
    },
  );
});
