import { screen, within } from '@testing-library/react-native';

import {
  AMMERSEE,
  BALANCED_ROCK,
  SVALBARD,
  THINGVELLIR,
} from '../../dev/sample-places';
import {
  createPayloadText,
  NEWER_PAYLOAD_TEXT,
  TRUNCATED_PAYLOAD_TEXT,
} from '../../watch/dev/sample-payloads';
import { READ_TIMEOUT_MS } from '../../watch/src/usePayloadSync';
import { advanceTime } from '../app';
import { renderWatchApp } from '../watch-app';

// Expected times are PyEphem's, from test/fixtures/ephemeris.json.
/** 11:17 on Saturday at Balanced Rock, whose clocks go forward that night. */
const DEFAULT_TIME = '2027-03-13T18:17Z';

const renderGlance = ({
  place = BALANCED_ROCK,
  frozenTime = DEFAULT_TIME,
  ...preferences
} = {}) =>
  renderWatchApp({
    frozenTime,
    watchPayloadText: createPayloadText(place, preferences),
  });

const renderWithReader = (readPayload) =>
  renderWatchApp({
    services: { payloadSource: { readPayload, subscribe: () => () => {} } },
  });

const getPage = (name) => within(screen.getByTestId(`${name}-page`));

const expectLabel = (pageName, label) =>
  expect(getPage(pageName).getByLabelText(label)).toBeOnTheScreen();

const expectText = (pageName, text) =>
  expect(getPage(pageName).getByText(text)).toBeOnTheScreen();

describe('the watch countdown', () => {
  it('counts down to the next golden hour', async () => {
    await renderGlance();

    expectLabel('face', 'Golden hour in, 6 h 31 min, 17:48–18:40');
  });

  it('follows the clock', async () => {
    const { changeScenario } = await renderGlance();

    await changeScenario({ frozenTime: '2027-03-13T18:18Z' });

    expectLabel('face', /^Golden hour in, 6 h 30 min/);
  });

  it('counts down to the end of a period from its first minute', async () => {
    await renderGlance({ frozenTime: '2027-03-14T01:40Z' });

    expectLabel('face', 'Blue hour now, 10 min, left, until 18:50');
  });

  it('counts elapsed time across a daylight-saving change', async () => {
    await renderGlance({ frozenTime: '2027-03-14T08:00Z' });

    expectText('face', '01:00');
    expectLabel('face', 'Milky Way in, 1 h 58 min, 03:58–06:03');
  });
});

describe('the watch glance', () => {
  it('shows the next sunset and sunrise on the face', async () => {
    await renderGlance();

    expectLabel('face', 'Sunset, 18:23');
    expectLabel('face', 'Sunrise, 07:31');
  });

  it('gives the day of the next sunset and sunrise', async () => {
    await renderGlance();

    expectLabel('sun', 'Sunset, 18:23, Today');
    expectLabel('sun', 'Sunrise, 07:31, Tomorrow');
  });

  it("shows tomorrow's blue and golden hour after dusk", async () => {
    await renderGlance({ frozenTime: '2027-03-14T03:00Z' });

    expectLabel('light', 'Blue hour, 07:05–07:15, Tomorrow');
    expectLabel('light', 'Golden hour, 07:15–08:06, Tomorrow');
  });

  it('shows the moon phase', async () => {
    await renderGlance();

    expectText('moon', 'Waxing crescent');
    expectText('moon', '29% lit');
  });

  it('shows the Milky Way window of the night in progress until sunrise', async () => {
    await renderGlance({ frozenTime: '2027-03-14T13:30Z' });

    expectLabel('milky-way', 'Milky Way, 03:58–06:03, Saturday night');
  });

  it('shows the Milky Way window of the coming night after sunrise', async () => {
    await renderGlance({ frozenTime: '2027-03-14T13:32Z' });

    expectLabel('milky-way', 'Milky Way, 03:54–06:01, Sunday night');
  });

  it('gives every reason why there is no Milky Way window', async () => {
    await renderGlance({ place: SVALBARD, frozenTime: '2027-06-21T10:00Z' });

    expectText('milky-way', 'Not visible');
    expectText('milky-way', 'No full darkness');
    expectText('milky-way', 'Too low from here');
  });

  it('marks a 12-hour sunset after midnight as AM', async () => {
    await renderGlance({
      place: THINGVELLIR,
      frozenTime: '2027-06-20T20:00Z',
      clockFormat: '12',
    });

    expectText('face', '12:03a');
    expectLabel('sun', 'Sunset, 12:03 AM, Tomorrow');
  });
});

describe.each([
  [
    'day',
    '2027-06-21T10:00Z',
    'Sun up all day',
    /^Sunset in, \d+ days, .* Aug$/,
  ],
  [
    'night',
    '2027-12-21T10:00Z',
    'Sun down all day',
    /^Sunrise in, \d+ days, .* Feb$/,
  ],
])('the watch in polar %s', (_season, frozenTime, state, countdown) => {
  beforeEach(() => renderGlance({ place: SVALBARD, frozenTime }));

  it(`shows "${state}"`, () => {
    expectText('face', state);
  });

  it('counts the days until it ends', () => {
    expectLabel('face', countdown);
  });

  it('shows no golden or blue hour', () => {
    expectLabel('light', 'Golden hour, None, Next 24 hours');
    expectLabel('light', 'Blue hour, None, Next 24 hours');
  });
});

describe('a watch that has never synced', () => {
  it('asks the user to open the phone app', async () => {
    await renderWatchApp({ watchPayloadText: null });

    expectText('sync', 'Open Duskarc on your phone');
  });

  it('shows the first payload as it arrives', async () => {
    const { changeScenario } = await renderWatchApp({
      frozenTime: DEFAULT_TIME,
    });

    await changeScenario({ watchPayloadText: createPayloadText(AMMERSEE) });

    expectText('face', 'Ammersee');
  });

  it('shows a spinner during the first read', async () => {
    await renderWithReader(() => new Promise(() => {}));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('reports a read timeout', async () => {
    await renderWithReader(() => new Promise(() => {}));

    await advanceTime(READ_TIMEOUT_MS);

    expectText('sync', 'Could not sync');
  });

  it('reports a failed read', async () => {
    await renderWithReader(() => Promise.reject(new Error('API_UNAVAILABLE')));

    expectText('sync', 'Could not sync');
  });
});

describe('a watch that has synced', () => {
  it.each([
    ['truncated JSON', TRUNCATED_PAYLOAD_TEXT, 'Could not sync'],
    [
      'a latitude of 91',
      createPayloadText(AMMERSEE, { lat: 91 }),
      'Could not sync',
    ],
    [
      'an unknown time zone',
      createPayloadText(AMMERSEE, { timezone: 'Europe/Unknown' }),
      'Could not sync',
    ],
    ['a newer version', NEWER_PAYLOAD_TEXT, 'Update needed'],
  ])(
    'keeps its location and warns on receiving %s',
    async (_kind, watchPayloadText, title) => {
      const { changeScenario } = await renderGlance();

      await changeScenario({ watchPayloadText });

      expectLabel('face', 'Balanced Rock, not in sync with your phone');
      expectText('sync', title);
    },
  );

  it('keeps the last valid payload across a restart', async () => {
    const { changeScenario, restartApp } = await renderGlance();
    await changeScenario({ watchPayloadText: NEWER_PAYLOAD_TEXT });

    await restartApp();

    expectLabel('face', 'Sunset, 18:23');
  });

  it('clears the warning on the next valid payload', async () => {
    const { changeScenario } = await renderGlance();
    await changeScenario({ watchPayloadText: TRUNCATED_PAYLOAD_TEXT });

    await changeScenario({ watchPayloadText: createPayloadText(AMMERSEE) });

    expectLabel('face', 'Ammersee');
    expect(screen.queryByTestId('sync-page')).toBeNull();
  });
});
