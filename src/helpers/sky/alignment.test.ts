import * as fc from 'fast-check';

import { toHorizonVector } from '@/astronomy';

import { BALANCED_ROCK } from '../../../dev/sample-places';
import { computeSeparationDeg } from '../vector';
import { applyOffset, computeOffset, listSightingTargets } from './alignment';
import { rollAttitude } from './attitude';
import { createLevelAttitude } from './projection';

const faceDirection = (azimuthDeg, altitudeDeg) =>
  createLevelAttitude({ azimuthDeg, altitudeDeg });

const generateAngle = (min, max) => fc.integer({ min, max });

describe('computeOffset', () => {
  it('takes the short way across north', () => {
    const offset = computeOffset(faceDirection(355, 20), {
      azimuthDeg: 7,
      altitudeDeg: 20,
    });
    expect(offset.azimuthDeg).toBeCloseTo(12);
  });

  it('rejects a target at a very different altitude', () => {
    expect(
      computeOffset(faceDirection(90, 20), { azimuthDeg: 90, altitudeDeg: 45 }),
    ).toBeNull();
  });
});

describe('applyOffset', () => {
  it('restores the true attitude after a sighting, at any roll and compass error', () => {
    const sightings = fc.record({
      azimuthDeg: generateAngle(0, 359),
      altitudeDeg: generateAngle(0, 74),
      rollDeg: generateAngle(-180, 180),
      compassErrorDeg: generateAngle(-180, 180),
      tiltErrorDeg: generateAngle(-3, 3),
    });
    fc.assert(
      fc.property(
        sightings,
        ({ rollDeg, compassErrorDeg, tiltErrorDeg, ...target }) => {
          const expected = rollAttitude(createLevelAttitude(target), rollDeg);
          const measured = rollAttitude(
            faceDirection(
              target.azimuthDeg + compassErrorDeg,
              target.altitudeDeg + tiltErrorDeg,
            ),
            rollDeg,
          );

          const { forward, up } = applyOffset(
            measured,
            computeOffset(measured, target),
          );

          expect(
            computeSeparationDeg(forward, toHorizonVector(target)),
          ).toBeCloseTo(0);
          expect(computeSeparationDeg(up, expected.up)).toBeCloseTo(0);
        },
      ),
    );
  });

  it('does not jump when the phone tilts through the zenith', () => {
    const offset = { azimuthDeg: 20, altitudeDeg: 3 };
    const before = applyOffset(faceDirection(0, 89.9), offset);
    const after = applyOffset(faceDirection(0, 90.1), offset);

    expect(computeSeparationDeg(before.forward, after.forward)).toBeLessThan(
      0.3,
    );
    expect(computeSeparationDeg(before.up, after.up)).toBeLessThan(0.3);
  });
});

describe('listSightingTargets', () => {
  const listNames = (time) =>
    listSightingTargets(BALANCED_ROCK, Date.parse(time)).map(
      ({ name }) => name,
    );

  it('offers the sun and the moon by day', () => {
    expect(listNames('2027-05-12T23:30Z')).toEqual(['Sun', 'Moon']);
  });

  it('omits a new moon', () => {
    expect(listNames('2027-05-06T23:30Z')).toEqual(['Sun']);
  });

  it('offers the moon before any star', () => {
    expect(listNames('2027-05-20T06:00Z')[0]).toBe('Moon');
  });

  it('offers Sirius first on a moonless January night', () => {
    expect(listNames('2027-01-09T06:00Z')[0]).toBe('Sirius');
  });

  it('places Sirius due south at its meridian altitude when it transits', () => {
    // Local sidereal time is 6 h 46 min. The altitude is 90° − 38.73° − 16.75°.
    const [sirius] = listSightingTargets(
      BALANCED_ROCK,
      Date.parse('2027-01-09T06:50Z'),
    );
    const expected = { azimuthDeg: 180, altitudeDeg: 34.52 };
    expect(
      computeSeparationDeg(toHorizonVector(sirius), toHorizonVector(expected)),
    ).toBeLessThan(0.2);
  });
});
