import { getDay } from '@/helpers/almanac';
import { listDates } from '@/helpers/date';
import { roundToMinute } from '@/helpers/duration';
import { getNightInterval } from '@/helpers/timezone';

import { SAMPLE_PLACES } from '../../../dev/sample-places';
import { findNextSunEvents } from './next-events';

describe('findNextSunEvents', () => {
  it.each(SAMPLE_PLACES)(
    "matches the phone's daily events for a year at $name",
    (place) => {
      const days = listDates('2027-01-01', 2 * 365).map((date) =>
        getDay(place, date),
      );
      const findPhoneTimeMs = (field, instantMs) =>
        days
          .flatMap(({ sun }) => sun[field].map(roundToMinute))
          .find((timeMs) => timeMs > instantMs);

      for (const date of listDates('2027-01-01', 365)) {
        const noonMs = getNightInterval(date, place.timezone).startMs;

        expect(findNextSunEvents(place, noonMs)).toEqual(
          expect.arrayContaining([
            {
              kind: 'sunrise',
              instantMs: findPhoneTimeMs('riseTimesMs', noonMs),
            },
            {
              kind: 'sunset',
              instantMs: findPhoneTimeMs('setTimesMs', noonMs),
            },
          ]),
        );
      }
    },
  );

  it('finds the events at the next two equinoxes at the North Pole', () => {
    const northPole = { lat: 90, lon: 0, timezone: 'Etc/UTC' };

    const events = findNextSunEvents(
      northPole,
      Date.parse('2027-03-20T12:00Z'),
    );

    expect(
      events.map(({ kind, instantMs }) => [
        kind,
        new Date(instantMs).toISOString().slice(0, 7),
      ]),
    ).toEqual([
      ['sunset', '2027-09'],
      ['sunrise', '2028-03'],
    ]);
  });
});
