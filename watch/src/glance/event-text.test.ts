import { describeCountdown, describeLightBands } from './event-text';

const NORTH_POLE = { lat: 90, lon: 0, timezone: 'Etc/UTC' };
const TIME_FORMAT = { timezone: 'Etc/UTC', clockFormat: '24' };
/** The sun circles the pole about 2° above the horizon. */
const GOLDEN_DAY_MS = Date.parse('2027-03-26T12:00Z');

describe('describeLightBands', () => {
  it('gives no end time for a golden hour that lasts for days', () => {
    const [golden] = describeLightBands(NORTH_POLE, GOLDEN_DAY_MS, TIME_FORMAT);

    expect(golden).toMatchObject({ label: 'Golden hour', value: 'All day' });
  });
});

describe('describeCountdown', () => {
  it('counts down to sunset during a golden hour that lasts for days', () => {
    const { label } = describeCountdown(NORTH_POLE, GOLDEN_DAY_MS, TIME_FORMAT);

    expect(label).toBe('Sunset in');
  });
});
