import rows from '../../../test/fixtures/ephemeris.json';
import { describeDailyEvents } from './daily-events';

const describeMoonEvents = (riseCount, setCount) => {
  const row = rows.find(
    ({ moon }) =>
      moon.rises.length === riseCount && moon.sets.length === setCount,
  );
  return describeDailyEvents('moon', row, row.date, {
    timezone: row.timezone,
    clockFormat: '24',
  });
};

describe('describeDailyEvents', () => {
  it('explains an absent moonrise', () => {
    expect(describeMoonEvents(0, 1).note).toBe('No moonrise today');
  });

  it('explains an absent moonset', () => {
    expect(describeMoonEvents(1, 0).note).toBe('No moonset today');
  });

  it('adds no note to a day with both events', () => {
    expect(describeMoonEvents(1, 1).note).toBeNull();
  });

  it('gives an equinox sunrise on the equator a bearing of 90°', () => {
    const site = { lat: 0, lon: 0, timezone: 'UTC', clockFormat: '24' };
    expect(
      describeDailyEvents('sun', site, '2027-03-21', site).rows[0],
    ).toMatchObject({ label: 'Rise', detail: '90°' });
  });
});
