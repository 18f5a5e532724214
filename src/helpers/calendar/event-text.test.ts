import { AMMERSEE, LAKE_TEKAPO, THINGVELLIR } from '../../../dev/sample-places';
import { describeEventConditions } from './event-text';
import { getSkyEvents } from './sky-events';

const NEW_YORK = { lat: 40.71, lon: -74.01, timezone: 'America/New_York' };
const OHIO = { lat: 41.0341, lon: -83.6523, timezone: 'America/New_York' };

const describeFirstEvent = (site, date) =>
  describeEventConditions(getSkyEvents(site, date)[0], site, {
    timezone: site.timezone,
    clockFormat: '24',
  });

describe('describeEventConditions', () => {
  it.each([
    ['The radiant is 75° high', AMMERSEE, '2027-12-14'],
    ['Moonlight hides the faint ones.', AMMERSEE, '2027-12-14'],
    ['The moon leaves about', AMMERSEE, '2027-08-12'],
    ['The moon does not get in the way.', LAKE_TEKAPO, '2027-05-06'],
    ['The sky never gets fully dark.', THINGVELLIR, '2027-08-12'],
    ['Not visible here', LAKE_TEKAPO, '2027-08-13'],
    ['9% of the sun is covered.', NEW_YORK, '2026-08-12'],
    ['Total phase 15:11–15:14.', OHIO, '2024-04-08'],
    ['solar filter', OHIO, '2024-04-08'],
    ['Its deepest moment is below the horizon here.', OHIO, '2036-02-11'],
    ['The moon dims only slightly.', AMMERSEE, '2027-02-20'],
  ])('says "%s"', (expectedText, site, date) => {
    expect(describeFirstEvent(site, date)).toContain(expectedText);
  });
});
