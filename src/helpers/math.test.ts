import { normalizeDegrees, normalizeSignedDegrees } from './math';

describe('normalizeDegrees', () => {
  it.each([
    [-10, 350],
    [360, 0],
    [725, 5],
  ])('wraps %d° to %d°', (angleDeg, expected) => {
    expect(normalizeDegrees(angleDeg)).toBe(expected);
  });
});

describe('normalizeSignedDegrees', () => {
  it.each([
    [350, -10],
    [180, -180],
    [-190, 170],
  ])('wraps %d° to %d°', (angleDeg, expected) => {
    expect(normalizeSignedDegrees(angleDeg)).toBe(expected);
  });
});
