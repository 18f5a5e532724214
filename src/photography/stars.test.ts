import {
  computeNpfShutterS,
  computeRule500ShutterS,
  computeStarTrails,
} from '.';

describe('computeNpfShutterS', () => {
  it('gives (63 + 177) / 20 = 12 s for 20 mm, f/1.8 and 5.9 µm', () => {
    expect(
      computeNpfShutterS({
        focalLengthMm: 20,
        aperture: 1.8,
        pixelPitchUm: 5.9,
      }),
    ).toBeCloseTo(12, 9);
  });
});

describe('computeRule500ShutterS', () => {
  it('gives 10 s for 25 mm at a crop factor of 2', () => {
    expect(
      computeRule500ShutterS({ sensorWmm: 17.3, sensorHmm: 13 }, 25),
    ).toBeCloseTo(10, 2);
  });
});

describe('computeStarTrails', () => {
  const sequence = { frameCount: 240, exposureS: 28, gapS: 2 };

  it('counts the gaps in the total time', () => {
    expect(computeStarTrails({ ...sequence, declinationDeg: 0 }).totalS).toBe(
      7200,
    );
  });

  it.each([
    [0, 30],
    [60, 15],
    [-60, 15],
    [90, 0],
  ])(
    'at declination %d° draws %d° in two hours',
    (declinationDeg, expectedDeg) => {
      expect(
        computeStarTrails({ ...sequence, declinationDeg }).arcDeg,
      ).toBeCloseTo(expectedDeg, 9);
    },
  );
});
