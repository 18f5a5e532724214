import { toHorizontalCoordinates } from '@/astronomy';

import fixture from '../../../test/fixtures/attitude.json';
import { toRadians } from '../math';
import { computeSeparationDeg } from '../vector';
import { computeAttitude, computeHeadingDeg, smoothAttitude } from './attitude';
import { createLevelAttitude } from './projection';

const faceDirection = (azimuthDeg, altitudeDeg) =>
  createLevelAttitude({ azimuthDeg, altitudeDeg });

const convertAngles = (alphaDeg, betaDeg, gammaDeg) => {
  const [alpha, beta, gamma] = [alphaDeg, betaDeg, gammaDeg].map(toRadians);
  return computeAttitude(
    {
      rotation: { alpha, beta, gamma },
      northEdge: 'top',
      screenRotationDeg: 0,
    },
    0,
  );
};

describe.each([
  ['ios', 'right'],
  ['android', 'top'],
])('computeAttitude on %s', (platform, northEdge) => {
  it('has 9 reference vectors', () => {
    expect(fixture[platform]).toHaveLength(9);
  });

  it.each(fixture[platform])(
    'matches $name',
    ({ rotation, screenRotationDeg, declinationDeg, expected }) => {
      const attitude = computeAttitude(
        { rotation, northEdge, screenRotationDeg },
        declinationDeg,
      );

      const errors = ['forward', 'up', 'right'].flatMap((axis) =>
        ['x', 'y', 'z'].map((component, index) =>
          Math.abs(attitude[axis][component] - expected[axis][index]),
        ),
      );
      expect(Math.max(...errors)).toBeLessThan(fixture.componentTolerance);
    },
  );
});

describe('smoothAttitude', () => {
  it('damps a tremor', () => {
    const { forward } = smoothAttitude(
      faceDirection(100, 0),
      faceDirection(101, 0),
    );
    expect(toHorizontalCoordinates(forward).azimuthDeg).toBeCloseTo(100.2, 2);
  });

  it('follows a half turn at once', () => {
    const { forward } = smoothAttitude(
      faceDirection(90, 0),
      faceDirection(270, 0),
    );
    expect(toHorizontalCoordinates(forward).azimuthDeg).toBeCloseTo(270);
  });

  it('takes the short way across north', () => {
    const { forward } = smoothAttitude(
      faceDirection(359.5, 0),
      faceDirection(0.5, 0),
    );
    expect(toHorizontalCoordinates(forward).azimuthDeg).toBeCloseTo(359.7, 2);
  });

  it('stays steady when alpha and gamma jump by 180° at the horizon', () => {
    const below = convertAngles(0, 89.5, 0);
    const smoothed = smoothAttitude(below, convertAngles(180, 89.5, -180));

    expect(computeSeparationDeg(below.forward, smoothed.forward)).toBeLessThan(
      1,
    );
    expect(computeSeparationDeg(below.up, smoothed.up)).toBeLessThan(1);
  });

  it('returns the previous attitude for an invisible change', () => {
    const previous = faceDirection(100, 0);
    expect(smoothAttitude(previous, faceDirection(100.01, 0))).toBe(previous);
  });
});

describe('computeHeadingDeg', () => {
  it.each([0, 45, 90, 140])(
    'is east for a phone turned east and tilted by %d°',
    (tiltDeg) => {
      expect(computeHeadingDeg(convertAngles(-90, tiltDeg, 0))).toBeCloseTo(90);
    },
  );
});
