import { screen } from '@testing-library/react-native';

import { WATCH_SYNC_TIMEOUT_MS } from '@/actions/watch-sync';

import { BALANCED_ROCK } from '../../dev/sample-places';
import { advanceTime, pressButton, pressElement, renderApp } from '../app';
import { renderWatchApp } from '../watch-app';

const renderPhone = (options = {}) =>
  renderApp({ places: [BALANCED_ROCK], ...options });

const getSentPayload = (phone) =>
  JSON.parse(phone.getScenario().watchPayloadText).data.payload;

const toggleRedMode = () =>
  pressElement(screen.getByRole('switch', { name: 'Red mode' }));

const resumePhone = async (phone, changes = {}) => {
  await phone.changeScenario({ isForeground: false });
  await phone.changeScenario({ isForeground: true, ...changes });
};

describe('watch sync on the phone', () => {
  it('sends the active place and the display settings at launch', async () => {
    const phone = await renderPhone({ settings: { clock: '12' } });

    expect(JSON.parse(phone.getScenario().watchPayloadText)).toEqual({
      version: 1,
      data: {
        payload: {
          name: 'Balanced Rock',
          lat: 38.73,
          lon: -109.59,
          timezone: 'America/Denver',
          clockFormat: '12',
          isRedMode: false,
        },
      },
    });
  });

  it('sends a change of red mode', async () => {
    const phone = await renderPhone();

    await toggleRedMode();

    expect(getSentPayload(phone).isRedMode).toBe(true);
  });

  it("sends a change of the device's clock format", async () => {
    const phone = await renderPhone();

    await phone.changeScenario({
      locale: { ...phone.getScenario().locale, clockFormat: '12' },
    });

    expect(getSentPayload(phone).clockFormat).toBe('12');
  });

  it('sends a new GPS position with its time zone', async () => {
    const phone = await renderPhone({ places: [] });

    await resumePhone(phone, { gpsCoordinates: { lat: 48, lon: 11 } });

    expect(getSentPayload(phone)).toMatchObject({
      name: 'Last GPS position',
      lat: 48,
      lon: 11,
      timezone: 'Europe/Berlin',
    });
  });

  it('does not resend an unchanged payload', async () => {
    const phone = await renderPhone();

    await resumePhone(phone);

    expect(phone.getScenario().watchSendCount).toBe(1);
  });

  it.each(['failing', 'unavailable'])(
    'retries on return to the foreground if the connection was %s',
    async (watchConnection) => {
      const phone = await renderPhone({ scenario: { watchConnection } });

      await resumePhone(phone, { watchConnection: 'connected' });

      expect(getSentPayload(phone).name).toBe('Balanced Rock');
    },
  );

  it('keeps the latest payload if an earlier sync resumes late', async () => {
    const phone = await renderPhone();
    let resolveAvailability;
    jest
      .spyOn(phone.services.watchSync, 'isAvailable')
      .mockReturnValueOnce(
        new Promise((resolve) => (resolveAvailability = resolve)),
      );
    await toggleRedMode();
    await toggleRedMode();

    resolveAvailability(true);
    await advanceTime();

    expect(getSentPayload(phone).isRedMode).toBe(false);
  });

  it('sends nothing without a location', async () => {
    const phone = await renderPhone({
      places: [],
      scenario: { locationPermission: 'denied' },
    });

    expect(phone.getScenario().watchSendCount).toBe(0);
  });

  it('sends nothing from an iPhone', async () => {
    const phone = await renderPhone({ scenario: { isWatchSupported: false } });

    expect(phone.getScenario().watchSendCount).toBe(0);
  });
});

describe('the watch status in Settings', () => {
  const renderSettings = (scenario) =>
    renderApp({ path: '/more/settings', scenario });

  it.each([
    ['Sent to Pixel Watch', { watchConnection: 'connected' }],
    ['No watch connected', { watchConnection: 'disconnected' }],
    ['No watch set up', { watchConnection: 'unavailable' }],
    ['Could not sync', { watchConnection: 'failing' }],
    ['Syncing…', { watchConnection: 'unresponsive' }],
    ['Nothing to send yet', { locationPermission: 'denied' }],
  ])('reads "%s" for %j', async (title, scenario) => {
    await renderSettings(scenario);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('reports a timeout', async () => {
    await renderSettings({ watchConnection: 'unresponsive' });

    await advanceTime(WATCH_SYNC_TIMEOUT_MS);

    expect(screen.getByText('Could not sync')).toBeOnTheScreen();
  });

  it('resends an unchanged payload on "Sync now"', async () => {
    const phone = await renderSettings();

    await pressButton('Sync now');

    expect(phone.getScenario().watchSendCount).toBe(2);
  });

  it('is absent on an iPhone', async () => {
    await renderSettings({ isWatchSupported: false });

    expect(screen).toHavePathname('/more/settings');
    expect(screen.queryByText('Wear OS watch')).toBeNull();
  });
});

describe('the phone and the watch', () => {
  const SYNC_TIME = '2027-03-06T19:57Z';

  const expectTimes = (times) =>
    times.forEach((time) =>
      expect(screen.queryAllByText(time, { exact: false })).not.toEqual([]),
    );

  // Sunset, golden hour, blue hour and the core window, from test/fixtures/ephemeris.json.
  it.each([
    [
      'before a daylight-saving change',
      '2027-03-13T19:00Z',
      ['18:23', '17:48–18:40', '18:40–18:50', '03:58–06:03'],
    ],
    [
      'after a daylight-saving change',
      '2027-03-14T19:00Z',
      ['19:24', '18:49–19:41', '19:41–19:51', '03:54–06:01'],
    ],
    [
      '90 days after the last sync',
      '2027-06-04T19:57Z',
      ['20:39', '20:00–20:58', '20:58–21:11', '22:35–03:58'],
    ],
  ])('show the same times %s', async (_period, frozenTime, times) => {
    const phone = await renderPhone({ scenario: { frozenTime: SYNC_TIME } });
    const { watchPayloadText } = phone.getScenario();
    await phone.changeScenario({ frozenTime });
    expectTimes(times);
    screen.unmount();

    const watch = await renderWatchApp({
      frozenTime: SYNC_TIME,
      watchPayloadText,
    });
    await watch.changeScenario({ frozenTime, watchPayloadText: null });
    await watch.restartApp();

    expectTimes(times);
  });
});
