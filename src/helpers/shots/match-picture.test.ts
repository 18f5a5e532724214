import { computePosition } from '@/astronomy';

import { BALANCED_ROCK } from '../../../dev/sample-places';
import { createDirection, createSearch } from '../../../test/shot-search';
import { computeMatchPictureLayout } from './match-picture';

/** A waxing crescent in the west, after sunset. */
const DUSK_MS = Date.parse('2027-05-09T21:00-06:00');
const MOON = computePosition('moon', BALANCED_ROCK, DUSK_MS);

const computeLayout = (target) =>
  computeMatchPictureLayout(
    createSearch('moon', target),
    { instantMs: DUSK_MS },
    90,
  );

describe('computeMatchPictureLayout', () => {
  it('draws a body at a greater azimuth to the right', () => {
    const target = createDirection(MOON.azimuthDeg - 1, MOON.altitudeDeg);
    expect(computeLayout(target).bodyCenter.x).toBeGreaterThan(20);
  });

  it('draws a body that is 1° higher about two diameters up', () => {
    const target = createDirection(MOON.azimuthDeg, MOON.altitudeDeg - 1);
    const { bodyCenter, discRadius } = computeLayout(target);
    expect(bodyCenter.y / (2 * discRadius)).toBeCloseTo(-2, 0);
  });

  it('lights an evening crescent from the lower right', () => {
    const { litSideRotationDeg } = computeLayout(MOON);
    expect(litSideRotationDeg).toBeGreaterThan(0);
    expect(litSideRotationDeg).toBeLessThan(90);
  });
});
