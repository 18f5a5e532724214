import { computeMoonPhase, computePosition } from '@/astronomy';

import { BALANCED_ROCK } from '../../../dev/sample-places';
import {
  createDirection,
  createSearch,
  findAllMatches,
} from '../../../test/shot-search';
import { findShotMatches, listSearchChunks } from './search';

const SOUTHEAST = createDirection(118, 2);

describe('createShotSearch', () => {
  it('covers two years by default', () => {
    expect(createSearch('moon', SOUTHEAST).interval.endMs).toBe(
      Date.parse('2029-05-12T09:00Z'),
    );
  });

  it('ends with the last supported date', () => {
    const search = createSearch('moon', SOUTHEAST, {
      startTime: '2100-06-01T00:00Z',
    });
    expect(search.interval.endMs).toBe(Date.parse('2100-12-31T23:59-07:00'));
  });
});

describe('listSearchChunks', () => {
  it('loses and repeats no match', () => {
    const search = createSearch('core', createDirection(180, 22));
    expect(
      listSearchChunks(search).flatMap((chunk) =>
        findShotMatches(search, chunk),
      ),
    ).toEqual(findAllMatches(search));
  });
});

describe('findShotMatches', () => {
  const findVisibleCoreTimesMs = (target) =>
    findAllMatches(createSearch('core', target))
      .filter(({ isVisible }) => isVisible)
      .map(({ minuteMs }) => minuteMs);
  const computeAltitudeDeg = (body, instantMs) =>
    computePosition(body, BALANCED_ROCK, instantMs).geometricAltitudeDeg;

  it('marks the core visible only in darkness', () => {
    const sunAltitudesDeg = findVisibleCoreTimesMs(
      createDirection(180, 22),
    ).map((instantMs) => computeAltitudeDeg('sun', instantMs));
    expect(sunAltitudesDeg.length).toBeGreaterThan(50);
    expect(Math.max(...sunAltitudesDeg)).toBeLessThan(-18);
  });

  it('marks the core visible only without a bright moon', () => {
    const moonlitTimesMs = findVisibleCoreTimesMs(
      createDirection(180, 22),
    ).filter(
      (instantMs) =>
        computeAltitudeDeg('moon', instantMs) > 0 &&
        computeMoonPhase(instantMs).illuminatedFraction > 0.12,
    );
    expect(moonlitTimesMs).toEqual([]);
  });

  it('dates a match by its rounded minute', () => {
    const position = computePosition(
      'moon',
      BALANCED_ROCK,
      Date.parse('2027-05-20T23:59:45-06:00'),
    );
    const search = createSearch('moon', position, {
      startTime: '2027-05-20T12:00-06:00',
    });
    expect(findAllMatches(search)[0].date).toBe('2027-05-21');
  });
});
