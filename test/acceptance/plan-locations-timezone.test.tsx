import { screen } from '@testing-library/react-native';

import { TIMEZONE_LOOKUP_TIMEOUT_MS } from '@/helpers/locations/place-timezone';

import { AMMERSEE } from '../../dev/sample-places';
import { advanceTime, fillField, pressButton } from '../app';
import {
  readStoredPlaces,
  renderNewPlace,
  renderPlaceEditor,
} from '../locations';

const BAVARIA = '48, 11';
const NEPAL = '27.99, 86.83';

const SLOW_LOOKUP_MS = 8000;
const FAST_LOOKUP_MS = 2000;

/** The result for Bavaria arrives after that of a later lookup for Nepal. */
const findTimezoneWithDelay = ({ lat }) =>
  new Promise((resolve) => {
    if (lat === 48) setTimeout(resolve, SLOW_LOOKUP_MS, 'Europe/Berlin');
    else setTimeout(resolve, FAST_LOOKUP_MS, 'Asia/Kathmandu');
  });

const rejectLookup = () => Promise.reject(new Error('Read failed'));

const renderWithLookup = async (findTimezone) => {
  await renderNewPlace({
    scenario: { locationPermission: 'undetermined' },
    services: { findTimezone },
  });
  await fillField('Coordinates', BAVARIA);
};

const selectCity = async (city) => {
  await fillField('Search a city or UTC offset', city);
  await pressButton(city);
  await advanceTime();
};

const expectTimezoneField = (value) =>
  expect(screen.getByLabelText(`Time zone, ${value}`)).toBeOnTheScreen();

describe('the time zone of a place', () => {
  it('is looked up and shown with its offset', async () => {
    await renderNewPlace();
    await fillField('Coordinates', '36.955, -111.897');
    expectTimezoneField('UTC−7 · same time as Phoenix');
  });

  it('can be changed in a searchable list', async () => {
    await renderPlaceEditor(AMMERSEE);
    await pressButton(/^Time zone/);
    await selectCity('Lisbon');
    await pressButton('Save');
    expect(await readStoredPlaces()).toMatchObject([
      { timezone: 'Europe/Lisbon' },
    ]);
  });

  it.each([
    ['+5:45', 'Kathmandu'],
    ['UTC−12', 'Fixed UTC offset'],
  ])('is found by the offset "%s"', async (query, expectedCity) => {
    await renderPlaceEditor(AMMERSEE);
    await pressButton(/^Time zone/);
    await fillField('Search a city or UTC offset', query);

    expect(screen.getByText(expectedCity)).toBeOnTheScreen();
    expect(screen.queryByText('Berlin')).toBeNull();
  });

  it('keeps the choice after a small move', async () => {
    await renderPlaceEditor({ ...AMMERSEE, timezone: 'Europe/Lisbon' });
    await fillField('Coordinates', '48.001, 11');
    expectTimezoneField('UTC+1 · same time as Lisbon');
  });

  it('counts as an unsaved change', async () => {
    await renderPlaceEditor(AMMERSEE);
    await pressButton(/^Time zone/);
    await selectCity('Lisbon');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a slow time zone lookup', () => {
  it('is ignored if it is for earlier coordinates', async () => {
    await renderWithLookup(findTimezoneWithDelay);
    await fillField('Coordinates', NEPAL);
    await advanceTime(SLOW_LOOKUP_MS);
    expectTimezoneField('UTC+5:45 · same time as Kathmandu');
  });

  it('is awaited by a save, which does not use the previous zone', async () => {
    await renderWithLookup(findTimezoneWithDelay);
    await advanceTime(SLOW_LOOKUP_MS);
    await fillField('Coordinates', NEPAL);
    await pressButton('Save');
    await advanceTime(SLOW_LOOKUP_MS);
    expect(await readStoredPlaces()).toMatchObject([
      { lat: 27.99, timezone: 'Asia/Kathmandu' },
    ]);
  });

  it('does not complete a save after a further edit', async () => {
    await renderWithLookup(findTimezoneWithDelay);
    await pressButton('Save');
    await fillField('Coordinates', NEPAL);
    await advanceTime(SLOW_LOOKUP_MS);
    expect(await readStoredPlaces()).toEqual([]);
  });

  it('does not complete a save after the form was discarded', async () => {
    await renderWithLookup(findTimezoneWithDelay);
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Discard');
    await advanceTime(SLOW_LOOKUP_MS);
    expect(await readStoredPlaces()).toEqual([]);
  });

  it('does not replace a zone that was chosen meanwhile', async () => {
    await renderWithLookup(findTimezoneWithDelay);
    await pressButton(/^Time zone/);
    await selectCity('Lisbon');
    await advanceTime(SLOW_LOOKUP_MS);
    expectTimezoneField('UTC+1 · same time as Lisbon');
  });

  it('is reported as failed after the timeout', async () => {
    await renderWithLookup(() => new Promise(() => {}));
    await advanceTime(TIMEZONE_LOOKUP_TIMEOUT_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be found/);
  });
});

describe('a failed time zone lookup', () => {
  it('opens the list instead of saving', async () => {
    await renderWithLookup(rejectLookup);
    await pressButton('Save');
    expect(screen.getByText('Choose a time zone')).toBeOnTheScreen();
    expect(await readStoredPlaces()).toEqual([]);
  });

  it('permits a save once a zone is chosen', async () => {
    await renderWithLookup(rejectLookup);
    await pressButton(/^Time zone/);
    await selectCity('Vienna');
    await pressButton('Save');
    expect(await readStoredPlaces()).toMatchObject([
      { timezone: 'Europe/Vienna' },
    ]);
  });
});
