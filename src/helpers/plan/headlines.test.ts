import { describeNextLight } from './headlines';

const ICELAND = { lat: 64.26, lon: -21.13, timezone: 'Atlantic/Reykjavik' };

describe('describeNextLight', () => {
  it('gives the bearing near the start of an all-night golden hour', () => {
    const { subtitle } = describeNextLight(
      ICELAND,
      Date.parse('2027-06-21T22:00Z'),
      { timezone: ICELAND.timezone, clockFormat: '24' },
    );

    expect(subtitle).toMatch(/sun toward \d+° NW$/);
  });
});
