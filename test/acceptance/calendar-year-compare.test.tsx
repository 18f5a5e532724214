import { act, screen } from '@testing-library/react-native';

import { replacePlace } from '@/stores/places.store';

import {
  AMMERSEE,
  BALANCED_ROCK,
  SVALBARD,
  THINGVELLIR,
} from '../../dev/sample-places';
import {
  advanceTime,
  layOutElement,
  PHONE,
  pressButton,
  renderApp,
  selectSegment,
  TABLET,
} from '../app';

// Expected times and scores are PyEphem's, from test/fixtures/ephemeris.json.
const renderView = async (viewName, places, options = {}) => {
  await renderApp({
    path: '/calendar',
    places,
    scenario: { frozenTime: '2027-06-04T13:00Z' },
    ...options,
  });
  await selectSegment(viewName);
};

const getButton = (name) => screen.getByRole('button', { name });

describe('Year', () => {
  it('draws one cell for each night', async () => {
    await renderView('Year', [BALANCED_ROCK]);

    await layOutElement(
      screen.getByTestId('heat-map-axis', { includeHiddenElements: true }),
      { width: 280, height: 16 },
    );

    expect(screen.UNSAFE_getAllByType('RNSVGRect')).toHaveLength(365);
  });

  it('names the season', async () => {
    await renderView('Year', [BALANCED_ROCK]);

    expect(
      screen.getByText(/^Core season: \d+ Feb to \d+ Oct$/),
    ).toBeOnTheScreen();
  });

  it('gives the best night of a month in words', async () => {
    await renderView('Year', [BALANCED_ROCK]);

    expect(getButton(/^June 2027/)).toHaveAccessibleName(
      /Score 97, Core visible for 5 h 23 min$/,
    );
  });

  it('opens a month of another year', async () => {
    await renderView('Year', [AMMERSEE]);
    await pressButton('Next year');

    await pressButton(/^February 2028/);

    expect(getButton(/^Tue 29 Feb 2028, Score 26/)).toBeOnTheScreen();
  });

  it('says that a year has no core in the far north', async () => {
    await renderView('Year', [THINGVELLIR]);

    expect(screen.getByText('No Milky Way core this year')).toBeOnTheScreen();
  });

  it('gives darkness as the reason where the core culminates at 6°', async () => {
    await renderView('Year', [{ ...AMMERSEE, lat: 55 }]);

    expect(screen.getByText(/while the sky is dark\.$/)).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  const places = [AMMERSEE, BALANCED_ROCK];

  it('offers to add a place if only one is saved', async () => {
    await renderView('Compare', [AMMERSEE]);

    await pressButton('Add a place');

    expect(screen).toHavePathname('/locations/new');
  });

  it('names the best place and night', async () => {
    await renderView('Compare', places);

    expect(
      screen.getByText('Balanced Rock on Fri 4 Jun is best.'),
    ).toBeOnTheScreen();
  });

  it('keeps only Friday and Saturday nights for weekends', async () => {
    await renderView('Compare', places);

    await pressButton('Weekends only');

    expect(screen.getAllByLabelText(/^Ammersee, /)).toHaveLength(8);
    expect(screen.getAllByLabelText(/^Ammersee, (Fri|Sat)/)).toHaveLength(8);
  });

  it('pages to later nights', async () => {
    await renderView('Compare', places);

    await pressButton('Later nights');
    await pressButton('Later nights');

    expect(getButton(/^Ammersee, Mon 21 Jun, Score 4,/)).toBeOnTheScreen();
  });

  it('says so if no place has the core', async () => {
    await renderView('Compare', [THINGVELLIR, SVALBARD]);

    expect(
      screen.getByText('No Milky Way core on these nights'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['phone', PHONE],
    ['tablet', TABLET],
  ])('plans a night at its own place on a %s', async (_, windowSize) => {
    await renderView('Compare', places, { windowSize });
    await pressButton(/^Balanced Rock, Sat 5 Jun/);

    await pressButton('Plan this night');

    expect(getButton('Change location, Balanced Rock')).toBeOnTheScreen();
    expect(screen.getByText('Core visible 22:36–03:58')).toBeOnTheScreen();
  });

  it("changes the scores when a place's coordinates change", async () => {
    await renderView('Compare', [AMMERSEE, { ...BALANCED_ROCK, lat: 70 }]);

    await act(() => replacePlace(BALANCED_ROCK));
    await advanceTime();

    expect(getButton(/^Balanced Rock, Fri 4 Jun, Score 97/)).toBeOnTheScreen();
  });

  it('finds the best of 200 places without rendering its row', async () => {
    const otherPlaces = Array.from({ length: 199 }, (_, index) => ({
      ...AMMERSEE,
      id: `place-${index}`,
    }));

    await renderView('Compare', [...otherPlaces, BALANCED_ROCK]);

    expect(
      screen.getByText('Balanced Rock on Fri 4 Jun is best.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Balanced Rock')).toBeNull();
  });
});
