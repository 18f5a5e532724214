import { screen } from '@testing-library/react-native';

import { GPS_TIMEOUT_MS } from '@/actions/gps';

import { AMMERSEE } from '../../dev/sample-places';
import { advanceTime, pressButton, renderApp } from '../app';

const EMPTY_STATE_TITLE = 'Add a location to start planning.';
const GPS_DETAILS = '38.7300° N, 109.5900° W · UTC−6';

describe('Plan without saved places', () => {
  it('uses the GPS position and its time zone if access is granted', async () => {
    await renderApp();
    expect(screen.getByText(GPS_DETAILS)).toBeOnTheScreen();
  });

  it('shows the empty state on a first run', async () => {
    await renderApp({ scenario: { locationPermission: 'undetermined' } });
    expect(screen.getByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
  });

  it('requests access from the empty state', async () => {
    await renderApp({ scenario: { locationPermission: 'undetermined' } });
    await pressButton('Use current position');
    expect(screen.getByText(GPS_DETAILS)).toBeOnTheScreen();
  });

  it('offers manual entry if access is denied', async () => {
    await renderApp({ scenario: { locationPermission: 'denied' } });
    await pressButton('Enter coordinates');
    expect(screen).toHavePathname('/locations/new');
  });

  it('opens the system settings if access is blocked', async () => {
    const { getScenario } = await renderApp({
      scenario: { locationPermission: 'blocked' },
    });
    await pressButton('Use current position');
    expect(getScenario().openSettingsCount).toBe(1);
  });

  it('rereads the permission on return to the foreground', async () => {
    const { changeScenario } = await renderApp();
    await changeScenario({
      isForeground: false,
      locationPermission: 'blocked',
    });
    await changeScenario({ isForeground: true });
    expect(screen.getByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
  });

  it('shows the waiting state until there is a fix', async () => {
    await renderApp({ scenario: { gpsSignal: 'searching' } });
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });

  it('reports a GPS timeout', async () => {
    await renderApp({ scenario: { gpsSignal: 'searching' } });
    await advanceTime(GPS_TIMEOUT_MS);
    expect(screen.getByText('No GPS position')).toBeOnTheScreen();
  });

  it('sends no second request while one is pending', async () => {
    const { changeScenario, services } = await renderApp({
      scenario: { gpsSignal: 'searching' },
    });
    const getPosition = jest.spyOn(services.location, 'getPosition');

    await changeScenario({ isForeground: false });
    await changeScenario({ isForeground: true });

    expect(getPosition).not.toHaveBeenCalled();
  });

  it('retries after a GPS failure', async () => {
    const { changeScenario } = await renderApp({
      scenario: { gpsSignal: 'unavailable' },
    });
    await changeScenario({ gpsSignal: 'fixed' });
    await pressButton('Try again');
    expect(screen.getByText(GPS_DETAILS)).toBeOnTheScreen();
  });

  it.each([
    [500, GPS_DETAILS],
    [501, `${GPS_DETAILS} · approximate`],
  ])(
    'describes a fix accurate to %d m as "%s"',
    async (gpsAccuracyM, expected) => {
      await renderApp({ scenario: { gpsAccuracyM } });
      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('gives the age of a stored fix that cannot be renewed', async () => {
    const { changeScenario, restartApp } = await renderApp();
    await changeScenario({
      gpsSignal: 'unavailable',
      frozenTime: '2027-05-15T09:00Z',
    });
    await restartApp();
    expect(screen.getByText(/where you were 3 days ago/)).toBeOnTheScreen();
  });
});

describe('GPS fix while the app stays in the foreground', () => {
  it('is renewed after five minutes', async () => {
    const { changeScenario } = await renderApp();
    await changeScenario({
      gpsCoordinates: { lat: 38.8, lon: -109.6 },
      frozenTime: '2027-05-12T09:05Z',
    });
    expect(screen.getByText(/38.8000° N, 109.6000° W/)).toBeOnTheScreen();
  });

  it('shows its age if renewal fails', async () => {
    const { changeScenario } = await renderApp();
    await changeScenario({
      gpsSignal: 'unavailable',
      frozenTime: '2027-05-12T09:30Z',
    });
    expect(screen.getByText(/where you were 30 min ago/)).toBeOnTheScreen();
  });
});

describe('time zone lookup at start-up', () => {
  it('reports its failure apart from a GPS failure', async () => {
    const findTimezone = jest.fn().mockRejectedValue(new Error('ENOSPC'));
    await renderApp({ services: { findTimezone } });
    expect(
      screen.getByText('No time zone for your position'),
    ).toBeOnTheScreen();
  });

  it('does not run for a saved place', async () => {
    const findTimezone = jest.fn();
    await renderApp({ places: [AMMERSEE], services: { findTimezone } });
    expect(findTimezone).not.toHaveBeenCalled();
  });

  it('does not run again for an unchanged GPS position', async () => {
    const findTimezone = jest.fn().mockResolvedValue('America/Denver');
    const { restartApp } = await renderApp({ services: { findTimezone } });
    await restartApp();
    expect(findTimezone).toHaveBeenCalledTimes(1);
  });

  it('runs for a GPS position that has moved', async () => {
    const { changeScenario, restartApp } = await renderApp();
    await changeScenario({ gpsCoordinates: { lat: 36.955, lon: -111.897 } });
    await restartApp();
    expect(screen.getByText(/UTC−7/)).toBeOnTheScreen();
  });
});
