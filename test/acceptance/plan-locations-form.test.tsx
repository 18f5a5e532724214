import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { MAP_LOAD_TIMEOUT_MS } from '@/screens/shared/MapField';

import { AMMERSEE, createPlace } from '../../dev/sample-places';
import { advanceTime, fillField, pressButton } from '../app';
import {
  readStoredPlaces,
  renderNewPlace,
  renderPlaceEditor,
} from '../locations';

const OFFLINE_NOTE = 'Map needs a connection; enter coordinates or use GPS.';

describe('typed coordinates', () => {
  it('shows what was understood from a pasted map link', async () => {
    await renderNewPlace();
    await fillField(
      'Coordinates',
      'https://www.google.com/maps/@-44.0034,170.4825,15z',
    );
    expect(screen.getByText('44.0034° S, 170.4825° E')).toBeOnTheScreen();
  });

  it('shows no error for an incomplete pair during typing', async () => {
    await renderNewPlace();
    fireEvent(screen.getByLabelText('Coordinates'), 'focus');
    await fillField('Coordinates', '48.5');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the map', () => {
  it('supplies the tapped coordinates', async () => {
    await renderNewPlace({
      scenario: { mapCoordinates: { lat: 29.27, lon: -103.3 } },
    });
    await pressButton('Map');
    await pressButton('Save');
    expect(await readStoredPlaces()).toMatchObject([
      { lat: 29.27, lon: -103.3, timezone: 'America/Chicago' },
    ]);
  });

  it('does not mount without an API key', async () => {
    await renderNewPlace({ scenario: { hasMapsKey: false } });
    expect(screen.getByText(/has no map/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Map')).toBeNull();
  });

  it('is replaced by the offline note if its tiles do not load', async () => {
    await renderNewPlace({ scenario: { mapTiles: 'pending' } });
    await advanceTime(MAP_LOAD_TIMEOUT_MS);
    expect(screen.getByText(OFFLINE_NOTE)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Map')).toBeNull();
  });

  it('does not time out once its tiles have loaded', async () => {
    await renderNewPlace();
    await advanceTime(MAP_LOAD_TIMEOUT_MS);
    expect(screen.getByLabelText('Map')).toBeOnTheScreen();
  });

  it('retries after a timeout', async () => {
    await renderNewPlace({ scenario: { mapTiles: 'pending' } });
    await advanceTime(MAP_LOAD_TIMEOUT_MS);
    await pressButton('Try again');
    expect(screen.getByLabelText('Map')).toBeOnTheScreen();
  });

  it('appears when the connection returns', async () => {
    const { changeScenario } = await renderNewPlace({
      scenario: { isOnline: false },
    });
    await changeScenario({ isOnline: true });
    expect(screen.getByLabelText('Map')).toBeOnTheScreen();
  });

  it('has an overlay in red mode', async () => {
    await renderNewPlace({ settings: { isRedMode: true } });
    expect(screen.getByTestId('map-red-overlay')).toBeOnTheScreen();
  });
});

describe('Use GPS', () => {
  it('supplies the coordinates and the elevation', async () => {
    await renderNewPlace({ scenario: { locationPermission: 'undetermined' } });
    await pressButton('Use GPS');
    await pressButton('Save');
    expect(await readStoredPlaces()).toMatchObject([
      { lat: 38.73, lon: -109.59, elevationM: 1540 },
    ]);
  });

  it('drops the GPS elevation if other coordinates are typed', async () => {
    await renderNewPlace();
    await pressButton('Use GPS');
    await fillField('Coordinates', '48, 11');
    expect(screen.getByLabelText('Elevation')).toHaveDisplayValue('');
  });

  it('keeps a typed elevation', async () => {
    await renderNewPlace();
    await fillField('Elevation', '1600');
    await pressButton('Use GPS');
    expect(screen.getByLabelText('Elevation')).toHaveDisplayValue('1600');
  });

  it('ignores a fix that arrives after coordinates were typed', async () => {
    const { changeScenario } = await renderNewPlace({
      scenario: { gpsSignal: 'searching' },
    });
    await pressButton('Use GPS');
    await fillField('Coordinates', '48, 11');
    await changeScenario({ gpsSignal: 'fixed' });
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('48, 11');
  });

  it.each([
    [{ gpsAccuracyM: 1500 }, /approximate$/],
    [{ gpsSignal: 'searching' }, /^Finding your position/],
    [{ gpsSignal: 'unavailable' }, /^No GPS position/],
    [{ locationPermission: 'denied' }, /^Location access is off/],
  ])('reports %j as %s', async (scenario, expected) => {
    await renderNewPlace({ scenario });
    await pressButton('Use GPS');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('saving a new place', () => {
  it('stores every field, with feet converted to metres', async () => {
    await renderNewPlace({ settings: { units: 'imperial' } });
    await fillField('Coordinates', '36.25° N, 116.825° W');
    await fillField('Name', 'Badwater');
    await fillField('Elevation', '-282');
    await pressButton('Save');

    expect(await readStoredPlaces()).toEqual([
      {
        id: expect.any(String),
        name: 'Badwater',
        lat: 36.25,
        lon: -116.825,
        elevationM: expect.closeTo(-85.95),
        timezone: 'America/Los_Angeles',
        createdAt: '2027-05-12T09:00:00.000Z',
        updatedAt: '2027-05-12T09:00:00.000Z',
      },
    ]);
  });

  it.each([
    ['Coordinates', '', /^Type them like/],
    ['Coordinates', '91, 100', /^Latitude must be from −90 to 90/],
    ['Name', 'a'.repeat(61), /up to 60 characters/],
    ['Elevation', '15400', /−500 m to 9000 m/],
  ])('refuses %s "%s" with %s', async (label, text, expected) => {
    await renderNewPlace();
    await fillField('Coordinates', '48, 11');
    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(await readStoredPlaces()).toEqual([]);
  });

  it('adds one place for a double tap', async () => {
    await renderNewPlace();
    await fillField('Coordinates', '48, 11');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');
    expect(await readStoredPlaces()).toHaveLength(1);
  });

  it('keeps the place for a retry if the write fails', async () => {
    await renderNewPlace();
    await fillField('Coordinates', '48, 11');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Save');
    await pressButton('Try again');
    expect(await readStoredPlaces()).toMatchObject([{ lat: 48, lon: 11 }]);
  });
});

describe('editing a place', () => {
  it('changes only the name and the timestamp on a rename', async () => {
    const place = createPlace({
      name: 'Horseshoe Bend',
      lat: 36.879123456789,
      lon: -111.510987654321,
      elevationM: 1310.37,
      // The zone at these coordinates is America/Phoenix.
      timezone: 'America/Denver',
    });
    await renderPlaceEditor(place, { settings: { units: 'imperial' } });
    await fillField('Name', 'Overlook');
    await pressButton('Save');

    expect(await readStoredPlaces()).toEqual([
      { ...place, name: 'Overlook', updatedAt: '2027-05-12T09:00:00.000Z' },
    ]);
  });

  it('shows new coordinates and their zone on Plan', async () => {
    await renderPlaceEditor(AMMERSEE);
    await fillField('Coordinates', '27.99, 86.83');
    await pressButton('Save');
    await pressButton('Back');
    expect(
      screen.getByText('27.9900° N, 86.8300° E · UTC+5:45'),
    ).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await renderPlaceEditor(AMMERSEE);
    await fillField('Name', 'Jetty');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes at once without a change', async () => {
    await renderPlaceEditor(AMMERSEE);
    await pressButton('Back');
    expect(screen).toHavePathname('/locations');
  });
});
