import {
  computeCocMm,
  computeCoverage,
  computeCropFactor,
  computeEquivalentFocalLengthMm,
  computeFieldOfView,
  computePixelPitchUm,
  FULL_FRAME,
} from '.';

const FOUR_THIRDS = { sensorWmm: 17.3, sensorHmm: 13 };

describe('computeCropFactor', () => {
  it('gives 2 for Four Thirds', () => {
    expect(computeCropFactor(FOUR_THIRDS)).toBeCloseTo(2, 2);
  });
});

describe('computeEquivalentFocalLengthMm', () => {
  it('makes 25 mm on Four Thirds a 50 mm lens', () => {
    expect(computeEquivalentFocalLengthMm(FOUR_THIRDS, 25)).toBeCloseTo(50, 1);
  });
});

describe('computeCocMm', () => {
  it('gives 0.02 mm for a diagonal of 30 mm', () => {
    expect(computeCocMm({ sensorWmm: 24, sensorHmm: 18 })).toBeCloseTo(0.02, 9);
  });
});

describe('computePixelPitchUm', () => {
  it('gives 6 µm for 6000 × 4000 pixels on full frame', () => {
    expect(computePixelPitchUm(FULL_FRAME, 24)).toBe(6);
  });
});

describe('computeFieldOfView', () => {
  it('gives 39.6° × 27.0° and a diagonal of 46.8° for 50 mm on full frame', () => {
    expect(computeFieldOfView(FULL_FRAME, 50)).toEqual({
      horizontalDeg: expect.closeTo(39.6, 1),
      verticalDeg: expect.closeTo(27, 1),
      diagonalDeg: expect.closeTo(46.8, 1),
    });
  });
});

describe('computeCoverage', () => {
  it('is twice as wide as the distance for a 90° view', () => {
    expect(computeCoverage(FULL_FRAME, 18, 6)).toEqual({
      widthM: 12,
      heightM: 8,
    });
  });
});
