import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/helpers/duration';
import { computeSeparationDeg } from '@/helpers/vector';

import { findAlignments } from './alignments';
import { toHorizonVector } from './horizon';
import { computePosition } from './position';

const UTAH = { lat: 38.73, lon: -109.59 };
const START_MS = Date.parse('2027-03-01T00:00Z');
const TWO_MONTHS = { startMs: START_MS, endMs: START_MS + 60 * DAY_MS };

const createIntervalAround = (instantMs, radiusMs) => ({
  startMs: instantMs - radiusMs,
  endMs: instantMs + radiusMs,
});

/** Samples every 20 minutes, then every second around each minimum. */
const findByBruteForce = (body, observer, target, interval) => {
  const findMinima = ({ startMs, endMs }, stepMs) => {
    const samples = [];
    for (let instantMs = startMs; instantMs <= endMs; instantMs += stepMs) {
      const separationDeg = computeSeparationDeg(
        toHorizonVector(computePosition(body, observer, instantMs)),
        toHorizonVector(target),
      );
      samples.push({ instantMs, separationDeg });
    }
    return samples.filter(
      ({ separationDeg }, index) =>
        separationDeg < samples[index - 1]?.separationDeg &&
        separationDeg <= samples[index + 1]?.separationDeg,
    );
  };
  return findMinima(interval, 20 * MINUTE_MS)
    .filter(({ separationDeg }) => separationDeg <= target.toleranceDeg + 3)
    .flatMap(({ instantMs }) =>
      findMinima(createIntervalAround(instantMs, 20 * MINUTE_MS), SECOND_MS),
    )
    .filter(({ separationDeg }) => separationDeg <= target.toleranceDeg);
};

describe('findAlignments', () => {
  it('finds the position of a random instant again within a minute', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('sun', 'moon', 'core'),
        fc.record({
          lat: fc
            .integer({ min: -9000, max: 9000 })
            .map((value) => value / 100),
          lon: fc
            .integer({ min: -18_000, max: 18_000 })
            .map((value) => value / 100),
        }),
        fc.integer({ min: 0, max: Date.parse('2100-12-31') }),
        (body, observer, expectedMs) => {
          const alignments = findAlignments(
            body,
            observer,
            {
              ...computePosition(body, observer, expectedMs),
              toleranceDeg: 0.25,
            },
            createIntervalAround(expectedMs, 2 * DAY_MS),
          );
          expect(
            alignments.filter(
              ({ instantMs }) => Math.abs(instantMs - expectedMs) < MINUTE_MS,
            ),
          ).toHaveLength(1);
        },
      ),
      { seed: 20270512, numRuns: 1000 },
    );
  });

  it.each([
    ['a rising moon', 'moon', 38.73, 113, 2.4, 1],
    ['a setting sun', 'sun', 48, 270, 0, 1],
    ['a high core', 'core', -44, 90, 44, 2],
    ['a moon near the zenith', 'moon', 10, 0, 89.5, 5],
    ['a sun that grazes the northern horizon', 'sun', 78, 0, 1, 1],
    ['a moon at the pole', 'moon', -90, 200, 15, 2],
    ['a sun below the horizon', 'sun', 60, 90, -2, 2],
    ['a path that refraction bends', 'sun', 60, 90, 1, 2],
  ])(
    'agrees with brute force within 2 s for %s',
    (_name, body, lat, azimuthDeg, altitudeDeg, toleranceDeg) => {
      const observer = { lat, lon: -120 };
      const target = { azimuthDeg, altitudeDeg, toleranceDeg };
      const expected = findByBruteForce(body, observer, target, TWO_MONTHS);

      const alignments = findAlignments(body, observer, target, TWO_MONTHS);

      expect(expected.length).toBeGreaterThan(0);
      expect(alignments).toHaveLength(expected.length);
      alignments.forEach(({ instantMs, separationDeg }, index) => {
        expect(Math.abs(instantMs - expected[index].instantMs)).toBeLessThan(
          2 * SECOND_MS,
        );
        expect(separationDeg).toBeCloseTo(expected[index].separationDeg, 2);
      });
    },
  );

  it('compares the target with the refracted altitude', () => {
    const [{ instantMs }] = findAlignments(
      'sun',
      { lat: 0, lon: 0 },
      { azimuthDeg: 270, altitudeDeg: 0, toleranceDeg: 0.25 },
      TWO_MONTHS,
    );
    const sun = computePosition('sun', { lat: 0, lon: 0 }, instantMs);
    expect(sun.geometricAltitudeDeg).toBeCloseTo(-34 / 60, 1);
  });

  it('returns one core alignment per sidereal day, also in daylight', () => {
    const alignments = findAlignments(
      'core',
      UTAH,
      { azimuthDeg: 180, altitudeDeg: 22, toleranceDeg: 1 },
      { startMs: START_MS, endMs: START_MS + 365 * DAY_MS },
    );
    expect(alignments).toHaveLength(366);
  });

  it('assigns an alignment on a boundary to the later interval', () => {
    const target = {
      ...computePosition('moon', UTAH, START_MS),
      toleranceDeg: 1,
    };
    const findBetween = (startMs, endMs) =>
      findAlignments('moon', UTAH, target, { startMs, endMs });
    const [alignment] = findBetween(START_MS - HOUR_MS, START_MS + HOUR_MS);

    expect(findBetween(START_MS - HOUR_MS, alignment.instantMs)).toEqual([]);
    expect(findBetween(alignment.instantMs, START_MS + HOUR_MS)).toEqual([
      alignment,
    ]);
  });

  it('returns nothing for the celestial pole', () => {
    const pole = { azimuthDeg: 0, altitudeDeg: UTAH.lat, toleranceDeg: 5 };
    expect(findAlignments('moon', UTAH, pole, TWO_MONTHS)).toEqual([]);
  });
});
