import { AMMERSEE, BALANCED_ROCK } from '../../../dev/sample-places';
import { formatEventName } from './event-text';
import { getSkyEvents } from './sky-events';

const listEventNames = (site, date) =>
  getSkyEvents(site, date).map(formatEventName);

describe('getSkyEvents', () => {
  it('lists several events of one date, rarest first', () => {
    expect(listEventNames(AMMERSEE, '2026-08-12')).toEqual([
      'Partial solar eclipse',
      'Perseid meteors',
      'New moon',
    ]);
  });

  // The eclipse and the full moon are at about 04:35 on 3 March, local time.
  it('assigns a lunar eclipse after midnight to the night of the day before', () => {
    expect(listEventNames(BALANCED_ROCK, '2026-03-02')).toEqual([
      'Total lunar eclipse',
    ]);
  });

  it('assigns a full moon after midnight to its local date', () => {
    expect(listEventNames(BALANCED_ROCK, '2026-03-03')).toEqual(['Full moon']);
  });

  it('omits the quarter moons', () => {
    expect(listEventNames(BALANCED_ROCK, '2027-05-12')).toEqual([]);
  });
});
