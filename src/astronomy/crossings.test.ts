import * as fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/helpers/duration';
import { createRange } from '@/helpers/math';

import { partitionByAltitude } from './crossings';
import { containsInstant } from './intervals';
import { computePosition } from './position';

const SAMPLE_STEP_MS = 10 * MINUTE_MS;
const GRAZE_DEPTH_DEG = 0.003;

const createCaseArbitrary = (latitudeArbitrary) =>
  fc.record({
    body: fc.constantFrom('sun', 'moon', 'core'),
    lat: latitudeArbitrary,
    lon: fc.integer({ min: -180, max: 180 }),
    startMs: fc.noBias(fc.integer({ min: 0, max: Date.UTC(2100, 11, 30) })),
  });

const sampleAltitudes = ({ body, startMs, ...observer }) =>
  createRange(DAY_MS / SAMPLE_STEP_MS).map((index) => {
    const instantMs = startMs + index * SAMPLE_STEP_MS;
    return {
      instantMs,
      altitudeDeg: computePosition(body, observer, instantMs)
        .geometricAltitudeDeg,
    };
  });

const expectAgreementWithSampling = (testCase, chooseThresholdDeg) => {
  const { body, startMs } = testCase;
  const samples = sampleAltitudes(testCase);
  const thresholdDeg = chooseThresholdDeg(
    samples.map(({ altitudeDeg }) => altitudeDeg),
  );
  fc.pre(Math.abs(thresholdDeg) <= 18);

  const { above } = partitionByAltitude(
    body,
    testCase,
    { altitudeDeg: thresholdDeg },
    { startMs, endMs: startMs + DAY_MS },
  );

  const misclassifiedSamples = samples
    .filter(({ altitudeDeg }) => Math.abs(altitudeDeg - thresholdDeg) > 0.001)
    .filter(
      ({ instantMs, altitudeDeg }) =>
        above.some((interval) => containsInstant(interval, instantMs)) !==
        altitudeDeg > thresholdDeg,
    );
  expect(misclassifiedSamples).toEqual([]);
};

describe.each([
  ['any latitude', fc.integer({ min: -88, max: 88 })],
  ['the poles', fc.constantFrom(-90, -89.9, -89, 89, 89.9, 90)],
])('partitionByAltitude at %s', (_, latitudeArbitrary) => {
  it.each([
    [
      'a threshold within the range',
      (altitudesDeg) =>
        (Math.min(...altitudesDeg) + Math.max(...altitudesDeg)) / 2,
    ],
    [
      'a graze at the maximum',
      (altitudesDeg) => Math.max(...altitudesDeg) - GRAZE_DEPTH_DEG,
    ],
    [
      'a graze at the minimum',
      (altitudesDeg) => Math.min(...altitudesDeg) + GRAZE_DEPTH_DEG,
    ],
  ])('agrees with dense sampling for %s', (__, chooseThresholdDeg) => {
    fc.assert(
      fc.property(createCaseArbitrary(latitudeArbitrary), (testCase) =>
        expectAgreementWithSampling(testCase, chooseThresholdDeg),
      ),
      { seed: 2027, numRuns: 200 },
    );
  });
});
