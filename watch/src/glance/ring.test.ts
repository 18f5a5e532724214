import { BALANCED_ROCK, SVALBARD } from '../../../dev/sample-places';
import { computeRing } from './ring';

/** Noon at Balanced Rock, whose clocks go forward that night. */
const NOON_MS = Date.parse('2027-03-13T19:00Z');

describe('computeRing', () => {
  it('puts 18:00 a quarter turn from the top', () => {
    const ring = computeRing(BALANCED_ROCK, Date.parse('2027-03-14T01:00Z'));

    expect(ring.nowDeg).toBe(90);
  });

  it('places the core window at 15° for each hour from now', () => {
    const { coreArcs } = computeRing(BALANCED_ROCK, NOON_MS);

    // PyEphem's window runs from 14.971 h to 17.048 h after NOON_MS.
    expect(coreArcs).toEqual([
      {
        startDeg: expect.closeTo(224.57, 1),
        endDeg: expect.closeTo(255.72, 1),
      },
    ]);
  });

  it('has no mark for the hour that a clock change skips', () => {
    const { hourMarks } = computeRing(BALANCED_ROCK, NOON_MS);

    expect(hourMarks.slice(13, 15)).toEqual([
      { hour: 1, angleDeg: 195 },
      { hour: 3, angleDeg: 210 },
    ]);
  });

  it('is one full turn of daylight in polar day', () => {
    const { lightArcs } = computeRing(
      SVALBARD,
      Date.parse('2027-06-21T10:00Z'),
    );

    expect(lightArcs).toEqual([
      { lightPhase: 'day', startDeg: 0, endDeg: 360 },
    ]);
  });
});
