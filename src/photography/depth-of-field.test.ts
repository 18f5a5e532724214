import * as fc from 'fast-check';

import { computeFocusStack, computeFocusZone, computeHyperfocalM } from '.';

const NORMAL_LENS = { focalLengthMm: 50, aperture: 8, cocMm: 0.03 };
const WIDE_LENS = { focalLengthMm: 24, aperture: 8, cocMm: 0.03 };

const createNumberArbitrary = (min, max) =>
  fc
    .integer({ min: 0, max: 10_000 })
    .map((step) => min * (max / min) ** (step / 10_000));

const opticsArbitrary = fc.record({
  focalLengthMm: createNumberArbitrary(8, 200),
  aperture: createNumberArbitrary(0.7, 64),
  cocMm: createNumberArbitrary(0.005, 0.1),
});

/** An independent oracle: the blur disc from the thin-lens equation and similar triangles. */
const computeBlurMm = ({ focalLengthMm, aperture }, focusM, subjectM) => {
  const computeImageMm = (distanceM) =>
    1 / (1 / focalLengthMm - 1 / (distanceM * 1000));
  const defocus = Math.abs(
    1 - computeImageMm(focusM) / computeImageMm(subjectM),
  );
  return (focalLengthMm / aperture) * defocus;
};

describe('computeHyperfocalM', () => {
  it('gives 2500 / 0.24 + 50 = 10467 mm for 50 mm at f/8', () => {
    expect(computeHyperfocalM(NORMAL_LENS)).toBeCloseTo(10.467, 3);
  });
});

describe('computeFocusZone', () => {
  it('gives 2.338 to 4.185 m for 50 mm at f/8 and 3 m', () => {
    expect(computeFocusZone(NORMAL_LENS, 3)).toMatchObject({
      nearM: expect.closeTo(2.338, 3),
      farM: expect.closeTo(4.185, 3),
    });
  });

  it('reaches from half the hyperfocal distance to infinity when focused there', () => {
    expect(computeFocusZone(WIDE_LENS, 2.424)).toMatchObject({
      nearM: expect.closeTo(1.212, 6),
      farM: Infinity,
    });
  });

  it('puts its limits where the blur equals the circle of confusion', () => {
    fc.assert(
      fc.property(
        opticsArbitrary,
        createNumberArbitrary(0.25, 100),
        (optics, focusM) => {
          const { nearM, farM } = computeFocusZone(optics, focusM);
          for (const limitM of [nearM, farM].filter(Number.isFinite)) {
            expect(computeBlurMm(optics, focusM, limitM)).toBeCloseTo(
              optics.cocMm,
              8,
            );
          }
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('computeFocusStack', () => {
  it('covers 0.5 m to infinity in three frames with 24 mm at f/8', () => {
    const zones = computeFocusStack(WIDE_LENS, 0.5, Infinity);

    expect(zones.map(({ focusM }) => focusM.toFixed(3))).toEqual([
      '0.625',
      '1.266',
      '2.424',
    ]);
  });

  it('stops at the frame that reaches the far subject', () => {
    expect(computeFocusStack(WIDE_LENS, 0.5, 2)).toHaveLength(2);
  });

  it('returns null for more than 200 frames', () => {
    const macroLens = { focalLengthMm: 100, aperture: 2.8, cocMm: 0.03 };

    expect(computeFocusStack(macroLens, 0.2, Infinity)).toBeNull();
  });

  it('leaves no gap between the near and the far subject', () => {
    const ratioArbitrary = fc.oneof(
      createNumberArbitrary(1.001, 1000),
      fc.constant(Infinity),
    );
    fc.assert(
      fc.property(
        opticsArbitrary,
        createNumberArbitrary(0.21, 50),
        ratioArbitrary,
        (optics, nearM, ratio) => {
          const zones = computeFocusStack(optics, nearM, nearM * ratio);
          fc.pre(zones !== null);
          const coveredM = [nearM, ...zones.map(({ farM }) => farM)];
          const gapRatios = zones.map(
            (zone, index) => zone.nearM / coveredM[index],
          );

          expect(Math.max(...gapRatios)).toBeLessThan(1 + 1e-9);
          expect(coveredM.at(-1)).toBeGreaterThanOrEqual(nearM * ratio);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});
