import { computeTimeLapse } from '.';

const SEQUENCE = {
  clipLengthS: 10,
  framesPerSecond: 24,
  intervalS: 5,
  exposureS: 2,
  fileSizeMb: 25,
};

describe('computeTimeLapse', () => {
  it('takes 239 intervals and one exposure for 240 frames', () => {
    expect(computeTimeLapse(SEQUENCE)).toEqual({
      frameCount: 240,
      durationS: 1197,
      storageMb: 6000,
      speedFactor: 120,
    });
  });

  it('rounds a partial frame up', () => {
    expect(
      computeTimeLapse({ ...SEQUENCE, clipLengthS: 10.01 }).frameCount,
    ).toBe(241);
  });

  it('adds no frame for floating-point error', () => {
    expect(
      computeTimeLapse({ ...SEQUENCE, clipLengthS: 2.2, framesPerSecond: 25 })
        .frameCount,
    ).toBe(55);
  });
});
