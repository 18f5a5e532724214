import {
  computeEquivalentShutterS,
  computeExposureValue,
  computeFilteredShutterS,
  computeSunny16ShutterS,
} from '.';

describe('computeExposureValue', () => {
  it.each([
    [1, 1, 100, 0],
    [16, 1 / 128, 100, 15],
    [2, 16, 3200, -7],
  ])(
    'rates f/%d, %d s and ISO %d as EV %d',
    (aperture, shutterS, iso, expected) => {
      expect(computeExposureValue({ aperture, shutterS, iso })).toBeCloseTo(
        expected,
        9,
      );
    },
  );
});

describe('computeEquivalentShutterS', () => {
  it('turns 15 s at f/2 and ISO 6400 into 15 × 4 × 8 s at f/4 and ISO 800', () => {
    const reference = { aperture: 2, shutterS: 15, iso: 6400 };

    expect(
      computeEquivalentShutterS(reference, { aperture: 4, iso: 800 }),
    ).toBe(480);
  });
});

describe('computeFilteredShutterS', () => {
  it('turns 1/60 s into 1024/60 s with 10 stops', () => {
    expect(computeFilteredShutterS(1 / 60, 10)).toBeCloseTo(17.067, 3);
  });
});

describe('computeSunny16ShutterS', () => {
  it('gives 1/ISO at the aperture that suits the light', () => {
    expect(computeSunny16ShutterS(16, { aperture: 16, iso: 200 })).toBe(
      1 / 200,
    );
  });

  it('is four times faster at half that f-number', () => {
    expect(computeSunny16ShutterS(8, { aperture: 4, iso: 100 })).toBe(1 / 400);
  });
});
