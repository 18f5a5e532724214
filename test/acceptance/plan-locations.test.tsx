import { act, screen, within } from '@testing-library/react-native';

import { openLocations } from '@/actions/navigation';

import { createNumberedPlaces } from '../../dev/numbered-places';
import { AMMERSEE, LAKE_TEKAPO } from '../../dev/sample-places';
import { fillField, pressButton, pressTab, renderApp } from '../app';
import {
  readStoredPlaces,
  renderLocations,
  renderPlaceEditor,
} from '../locations';

const places = [AMMERSEE, LAKE_TEKAPO];
const GPS_DETAILS = '38.7300° N, 109.5900° W · UTC−6';

const getButton = (name) => screen.getByRole('button', { name });

const expectActiveLocation = (name) =>
  expect(getButton(`Change location, ${name}`)).toBeOnTheScreen();

const addPlace = async (coordinates) => {
  await pressButton('Add a location');
  await fillField('Coordinates', coordinates);
  await pressButton('Save');
};

describe('acceptance check 2: offline planning', () => {
  const scenario = {
    isOnline: false,
    locationPermission: 'undetermined',
    frozenTime: '2027-06-21T06:17Z',
  };

  it('shows the offline note instead of the map', async () => {
    await renderApp({ scenario });
    await pressButton('Add a location');

    expect(
      screen.getByText('Map needs a connection; enter coordinates or use GPS.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Map')).toBeNull();
  });

  // The times are PyEphem's, from test/fixtures/ephemeris.json.
  it('shows Plan for typed coordinates', async () => {
    await renderApp({ scenario });
    await addPlace('48.0, 11.0');

    const sunCard = within(screen.getByTestId('sun-card'));
    expect(sunCard.getByLabelText(/^Rise, 05:16/)).toBeOnTheScreen();
    expect(sunCard.getByLabelText(/^Set, 21:19/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Golden hour, 20:30–21:44/),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('moon-card')).toBeOnTheScreen();
  });

  it('shows a calculator result in Tools', async () => {
    await renderApp({ scenario });
    await addPlace('48.0, 11.0');

    await pressTab('Tools');
    await pressButton('500 rule');
    await fillField('Focal length', '20');

    expect(screen.getByLabelText(/, 25\.0\ss$/)).toBeOnTheScreen();
  });
});

describe('acceptance check 11: delete the active place', () => {
  it('shows the empty state if it was the only place and GPS is denied', async () => {
    await renderApp({
      places: [AMMERSEE],
      scenario: { locationPermission: 'denied' },
    });
    await pressButton(/^Change location/);
    await pressButton('Edit Ammersee');
    await pressButton('Delete place');
    await pressButton('Back');

    expect(
      screen.getByText('Add a location to start planning.'),
    ).toBeOnTheScreen();
  });
});

describe('deleting a place', () => {
  it('switches from the active place to a new GPS fix', async () => {
    const { changeScenario } = await renderPlaceEditor(AMMERSEE, { places });
    await changeScenario({ gpsCoordinates: { lat: 36.955, lon: -111.897 } });
    await pressButton('Delete place');
    await pressButton('Back');

    expect(
      screen.getByText('36.9550° N, 111.8970° W · UTC−7'),
    ).toBeOnTheScreen();
  });

  it('keeps another place active', async () => {
    await renderPlaceEditor(LAKE_TEKAPO, { places });
    await pressButton('Delete place');
    expect(getButton('Ammersee')).toBeSelected();
  });

  it('removes only that place from storage', async () => {
    await renderPlaceEditor(LAKE_TEKAPO, { places });
    await pressButton('Delete place');
    expect(await readStoredPlaces()).toEqual([AMMERSEE]);
  });

  it('restores the place and its selection on undo', async () => {
    await renderPlaceEditor(AMMERSEE);
    await pressButton('Delete place');
    await pressButton('Undo');

    expect(await readStoredPlaces()).toEqual([AMMERSEE]);
    expect(getButton('Ammersee')).toBeSelected();
  });
});

describe('Locations', () => {
  it('marks only the active place', async () => {
    await renderLocations({ places });
    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
      'Ammersee',
    );
  });

  it('returns to Plan with the chosen place', async () => {
    await renderLocations({ places });
    await pressButton('Lake Tekapo');
    expectActiveLocation('Lake Tekapo');
  });

  it('keeps a new place active after a restart', async () => {
    const { restartApp } = await renderLocations({ places });
    await addPlace('38.443, -7.38');
    await restartApp();
    expectActiveLocation('Place 1');
  });

  it('returns to the tab that opened it after a place is added', async () => {
    await renderApp({ path: '/calendar', places });
    await act(async () => openLocations());
    await addPlace('38.443, -7.38');
    expect(screen).toHavePathname('/calendar');
  });

  it('shows an empty state without saved places', async () => {
    await renderLocations();
    expect(screen.getByText('No saved places yet')).toBeOnTheScreen();
  });

  it('says when a search has no match', async () => {
    await renderLocations({ places });
    await fillField('Search places', 'Atacama');
    expect(screen.getByText('No matching place')).toBeOnTheScreen();
  });
});

describe('Locations with many places', () => {
  it('renders only the first rows', async () => {
    await renderLocations({ places: createNumberedPlaces(1000) });
    expect(screen.getAllByText(/^Spot/).length).toBeLessThan(50);
  });

  it('finds the last place by its name', async () => {
    await renderLocations({ places: createNumberedPlaces(1000) });
    await fillField('Search places', '1000');
    expect(screen.getByText(/^Spot/)).toHaveTextContent('Spot 1000');
  });

  it('accepts place 1,000', async () => {
    await renderLocations({ places: createNumberedPlaces(999) });
    await addPlace('48, 11');
    expectActiveLocation('Place 1');
  });

  it('refuses place 1,001 before anything is typed', async () => {
    await renderLocations({ places: createNumberedPlaces(1000) });
    await pressButton('Add a location');
    expect(screen.getByText(/up to 1000 places/)).toBeOnTheScreen();
  });
});

describe('the current position entry', () => {
  it('returns to Plan with the GPS position', async () => {
    await renderLocations({
      places,
      scenario: { locationPermission: 'undetermined' },
    });
    await pressButton('Current position');
    expect(screen.getByText(GPS_DETAILS)).toBeOnTheScreen();
  });

  it('keeps the active place if access is refused', async () => {
    await renderLocations({
      places,
      scenario: { locationPermission: 'denied' },
    });
    await pressButton('Current position');
    expect(getButton('Ammersee')).toBeSelected();
  });

  it('offers manual entry if access is denied', async () => {
    await renderLocations({
      places,
      scenario: { locationPermission: 'denied' },
    });
    await pressButton('Enter coordinates');
    expect(screen).toHavePathname('/locations/new');
  });

  it.each([
    [{ gpsAccuracyM: 500 }, /Within 500 m$/],
    [{ gpsAccuracyM: 1500 }, /Within 1.5 km · approximate$/],
    [{ gpsSignal: 'searching' }, /^Finding your position/],
    [{ gpsSignal: 'unavailable' }, /^No GPS position/],
    [{ locationPermission: 'blocked' }, /in settings$/],
  ])('describes %j as %s', async (scenario, expected) => {
    await renderLocations({ places, scenario });
    expect(
      within(getButton('Current position')).getByText(expected),
    ).toBeOnTheScreen();
  });

  it('reports a failed time zone lookup as such', async () => {
    const findTimezone = () => Promise.reject(new Error('Read failed'));
    await renderLocations({ places, services: { findTimezone } });
    expect(screen.getByText(/^No time zone for your/)).toBeOnTheScreen();
  });

  it('retries after a failure', async () => {
    const { changeScenario } = await renderLocations({
      places,
      scenario: { gpsSignal: 'unavailable' },
    });
    await changeScenario({ gpsSignal: 'fixed' });
    await pressButton('Update position');
    expect(screen.getByText(/Within 8 m/)).toBeOnTheScreen();
  });
});
