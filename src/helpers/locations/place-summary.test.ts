import { summarizePlace } from './place-summary';

const SITE = { lat: 48, lon: 11, timezone: 'Europe/Berlin' };

const summarizeFrom = (origin) =>
  summarizePlace(SITE, {
    origin,
    nowMs: Date.parse('2027-06-21T19:00Z'),
    units: 'metric',
    clockFormat: '24',
  });

describe('summarizePlace', () => {
  // PyEphem gives a golden hour from 20:30 to 21:44.
  it('gives the local time and the light', () => {
    expect(summarizeFrom(null).conditions).toBe('21:00 · Golden hour');
  });

  it('measures one degree of latitude as 111 km', () => {
    expect(summarizeFrom({ lat: 47, lon: 11 }).distance).toBe('111\u00a0km');
  });

  it('gives no figure for a distance within the GPS error', () => {
    expect(summarizeFrom({ lat: 48.0001, lon: 11 }).distance).toBe('Here');
  });
});
