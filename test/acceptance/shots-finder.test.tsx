// The expected matches come from a GeographicLib bearing and from sampling
// Astronomy Engine's own horizon coordinates every 2 s.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setUnits } from '@/stores/settings.store';

import {
  advanceTime,
  fillField,
  pressButton,
  selectSegment,
  TABLET,
} from '../app';
import {
  fillLandmark,
  FIRST_MATCH,
  OPEN_FIRST_MATCH,
  renderFinder,
  searchLandmark,
} from '../shot-finder';

const searchDirection = async (bodyName, azimuthText, altitudeText) => {
  await pressButton(bodyName);
  await selectSegment('Direction');
  await fillField('Azimuth', azimuthText);
  await fillField('Altitude', altitudeText);
  await pressButton('Find dates');
};

/** Advances no timer, so the search stays at its start. */
const startLandmarkSearch = async () => {
  await fillLandmark();
  await act(async () => fireEvent.press(screen.getByLabelText('Find dates')));
};

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

const expectLabel = (label) =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();

const expectPlanAtFirstMatch = () => {
  expectLabel('Change date, Mon 17 May');
  expectLabel('Change time, 18:22');
};

describe('the shot finder form', () => {
  it('leads from a landmark to a saved shot and on to Plan', async () => {
    const app = await renderFinder({ path: '/' });
    await pressButton('Find a shot');
    await searchLandmark();
    await pressButton(`Save ${FIRST_MATCH}`);
    await fillField('Title', 'Moon on the tower');
    await pressButton('Save');

    await app.restartApp();
    await pressButton('Moon on the tower');
    await pressButton('Open in Plan');

    expectPlanAtFirstMatch();
  });

  it('derives the bearing, altitude and distance of a landmark', async () => {
    await renderFinder({ scenario: { isOnline: false } });
    await fillLandmark();

    expectLabel('Azimuth, 113.0° ESE');
    expectLabel('Altitude, 2.41°');
    expectLabel('Distance, 2.8 km');
  });

  it('reads a height that is typed in imperial units as feet', async () => {
    await renderFinder({ settings: { units: 'imperial' } });
    await fillLandmark();
    expectLabel('Altitude, 0.73°');
  });

  it('keeps a typed height when the units setting changes', async () => {
    await renderFinder();
    await fillLandmark();
    await act(() => setUnits('imperial'));
    expectLabel('Altitude, 2.41°');
  });

  it('names the alternatives to the map while offline', async () => {
    await renderFinder({ scenario: { isOnline: false } });
    expectText('Map needs a connection; enter coordinates or a direction.');
  });

  it('takes the landmark from the map', async () => {
    const { services } = await renderFinder();
    fireEvent(screen.UNSAFE_getByType(services.mapPicker.MapView), 'pick', {
      lat: 38.7201234,
      lon: -109.56,
    });
    expect(screen.getByLabelText('Landmark coordinates')).toHaveDisplayValue(
      '38.720123, -109.56',
    );
  });

  it.each([
    ['at the camera', '38.73, -109.59', /where the camera stands/],
    ['out of range', '38.72, 109.56', /more than 500 km/],
  ])(
    'shows an inline error for a landmark %s',
    async (_name, text, expectedError) => {
      await renderFinder();
      await searchLandmark(text);
      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    },
  );

  it('shows an inline error for an altitude out of range', async () => {
    await renderFinder();
    await searchDirection('Sun', '180', '95');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Must be from −2° to 90°.',
    );
  });

  it.each([
    [8, 0],
    [100, 1],
  ])(
    'with a GPS accuracy of %d m, shows %d warnings',
    async (gpsAccuracyM, expectedCount) => {
      await renderFinder({ places: [], scenario: { gpsAccuracyM } });
      await fillLandmark();
      expect(screen.queryAllByText(/^Your GPS position may be/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('asks for a location if there is none', async () => {
    await renderFinder({
      places: [],
      scenario: { locationPermission: 'undetermined' },
    });
    expectText('Add a location to start planning.');
  });
});

describe('the shot finder results', () => {
  it('gives the conditions and the framing of a match', async () => {
    await renderFinder();
    await searchLandmark();

    expect(screen.getByLabelText(OPEN_FIRST_MATCH)).toHaveProp(
      'accessibilityHint',
      '0.60° off · Daylight · Waxing gibbous · 94% · Step 41\u00a0m right: centred at 18:19 · Disc 26\u00a0m wide',
    );
  });

  it('returns to Plan at the minute of a tapped match', async () => {
    await renderFinder();
    await searchLandmark();
    await pressButton(OPEN_FIRST_MATCH);

    expectPlanAtFirstMatch();
    expect(router.canDismiss()).toBe(false);
  });

  it('opens a saved match with its framing in the notes', async () => {
    await renderFinder();
    await searchLandmark();
    await pressButton(`Save ${FIRST_MATCH}`);
    await pressButton('Save');
    await pressButton(`View the saved shot of ${FIRST_MATCH}`);

    expectText(
      /^Landmark at 38.7200° N, 109.5600° W.*Step 41 m right: centred at 18:19$/,
    );
  });

  it('faces the searched body in the picture of a saved match', async () => {
    await renderFinder();
    await searchLandmark();
    await pressButton(`Save ${FIRST_MATCH}`);
    await pressButton('Save');
    await pressButton('View');

    expect(screen.getByRole('img', { name: /moon/i })).toBeOnTheScreen();
  });

  it('filters the matches', async () => {
    await renderFinder();
    await searchLandmark();
    await pressButton('Weekends');
    expectText('6 of 22 matches');
  });

  it('uses the chosen tolerance', async () => {
    await renderFinder();
    await pressButton('Tolerance, 1°');
    await pressButton('0.5°');
    await searchLandmark();

    expectText(/^\d+ matches$/);
    expect(screen.queryByLabelText(OPEN_FIRST_MATCH)).toBeNull();
  });

  it('lists the matches beside the form on a tablet', async () => {
    await renderFinder({ windowSize: TABLET });
    await searchLandmark();

    expectText('22 matches');
    expectLabel('Landmark coordinates');
  });

  it('offers to clear filters that hide every match', async () => {
    await renderFinder();
    await searchDirection('Sun', '180', '50');
    await pressButton('Golden or blue hour');
    await pressButton('Clear filters');
    expectText(/^\d+ matches$/);
  });

  it('says what the body can reach if nothing lines up', async () => {
    await renderFinder();
    await searchDirection('Sun', '20', '0');
    expectText(/^The sun rises only between 59° and 120° here/);
  });

  it('lists no core alignment that is too low to be visible', async () => {
    await renderFinder();
    await searchDirection('Core', '130', '2');
    expectText(/never while it is visible/);
  });

  it('shows progress while it searches', async () => {
    await renderFinder();
    await startLandmarkSearch();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('stops searching when cancelled', async () => {
    await renderFinder();
    await startLandmarkSearch();
    await pressButton('Cancel');
    await advanceTime();

    expectText(/^Search cancelled/);
    expect(screen.queryByLabelText(OPEN_FIRST_MATCH)).toBeNull();
  });

  it('restarts a cancelled search', async () => {
    await renderFinder();
    await startLandmarkSearch();
    await pressButton('Cancel');
    await pressButton('Search again');
    expectText('22 matches');
  });
});
