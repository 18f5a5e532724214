import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { replacePlace } from '@/stores/places.store';

import { AMMERSEE, BALANCED_ROCK, SVALBARD } from '../../dev/sample-places';
import { advanceTime, pressButton, renderApp, TABLET } from '../app';
import { queryAd } from '../purchase';

// Expected times and scores are PyEphem's, from test/fixtures/ephemeris.json.
const renderMonth = (place, month, { scenario, ...options } = {}) =>
  renderApp({
    path: '/calendar',
    places: [place],
    scenario: { frozenTime: `${month}-01T12:00Z`, ...scenario },
    ...options,
  });

const getButton = (name) => screen.getByRole('button', { name });

const getDetail = () => within(screen.getByTestId('night-detail'));

const openMarchNight = async (options) => {
  await renderMonth(BALANCED_ROCK, '2027-03', options);
  await pressButton(/^Sun 14 Mar 2027/);
};

const swipeGrid = async (translationX) => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('period-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await advanceTime();
};

describe('acceptance check 2: offline planning', () => {
  it('scores every night of the month', async () => {
    await renderMonth(AMMERSEE, '2027-07', { scenario: { isOnline: false } });

    expect(screen.getAllByLabelText(/Jul 2027, Score \d+/)).toHaveLength(31);
  });
});

describe('acceptance check 3: moon interference', () => {
  it('scores the full-moon night below 40', async () => {
    await renderMonth(AMMERSEE, '2027-07');

    expect(
      within(getButton(/^Sun 18 Jul 2027/)).getByText('4'),
    ).toBeOnTheScreen();
  });

  it('says that the moon interferes', async () => {
    await renderMonth(AMMERSEE, '2027-07');

    await pressButton(/^Sun 18 Jul 2027/);

    expect(
      getDetail().getByText(/The moon interferes \(100% lit\)/),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 12: polar summer', () => {
  it('scores the night 0', async () => {
    await renderMonth(SVALBARD, '2027-06');

    expect(getButton(/^Mon 21 Jun 2027, Score 0,/)).toBeOnTheScreen();
  });

  it('says that the sky never gets dark', async () => {
    await renderMonth(SVALBARD, '2027-06');

    await pressButton(/^Mon 21 Jun 2027/);

    expect(getDetail().getByText(/never gets fully dark/)).toBeOnTheScreen();
  });
});

describe('Month', () => {
  it('shows the empty state without a location', async () => {
    await renderApp({
      path: '/calendar',
      scenario: { locationPermission: 'denied' },
    });

    expect(
      screen.getByText('Add a location to start planning.'),
    ).toBeOnTheScreen();
  });

  it('marks the date at the place as today', async () => {
    await renderMonth(BALANCED_ROCK, '2027-05', {
      scenario: { frozenTime: '2027-06-01T03:00Z' },
    });

    expect(getButton(/, Today$/)).toHaveAccessibleName(/^Mon 31 May 2027/);
  });

  it("starts the week on the locale's first day", async () => {
    const locale = { units: 'metric', clockFormat: '24', firstWeekdayIndex: 0 };
    await renderMonth(AMMERSEE, '2027-07', { scenario: { locale } });

    const initials = screen.getAllByText(/^[SMTWF]$/, {
      includeHiddenElements: true,
    });
    expect(initials.map(({ props }) => props.children).join('')).toBe(
      'SMTWTFS',
    );
  });

  it.each([
    [-120, 'August 2027'],
    [120, 'June 2027'],
    [30, 'July 2027'],
  ])('after a swipe of %d points shows %s', async (translationX, title) => {
    await renderMonth(AMMERSEE, '2027-07');

    await swipeGrid(translationX);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('returns to the current month with "Today"', async () => {
    await renderMonth(AMMERSEE, '2027-07');
    await pressButton('Next month');

    await pressButton('Today');

    expect(screen.getByText('July 2027')).toBeOnTheScreen();
  });

  it('stops at the last supported month', async () => {
    await renderMonth(AMMERSEE, '2100-12');

    expect(getButton('Next month')).toBeDisabled();
  });

  it('ranks the best nights by duration, not by score', async () => {
    await renderMonth({ ...AMMERSEE, lat: 50, lon: 8 }, '2027-05');

    const bestNights = within(screen.getByTestId('best-nights'));
    expect(
      bestNights.getByLabelText('Fri 7 May, 1 h 32 min'),
    ).toBeOnTheScreen();
    expect(bestNights.queryByLabelText(/31 May/)).toBeNull();
  });

  it('says why a month has no core', async () => {
    await renderMonth(AMMERSEE, '2026-12');

    expect(
      screen.getByText(/^At this time of year the core is not up/),
    ).toBeOnTheScreen();
  });

  it('links a month without a core to the next night with one', async () => {
    await renderMonth(AMMERSEE, '2026-12');

    await pressButton(/^Next core night: .* Feb 2027$/);

    expect(getDetail().getByText(/^Core visible for/)).toBeOnTheScreen();
  });

  it('offers another place where the core is never visible', async () => {
    await renderMonth(SVALBARD, '2027-06');

    expect(getButton('Choose another place')).toBeOnTheScreen();
  });

  it("changes the scores when the place's coordinates change", async () => {
    await renderMonth({ ...AMMERSEE, lat: 78 }, '2027-07');

    await act(() => replacePlace(AMMERSEE));

    expect(getButton(/^Sun 18 Jul 2027, Score 4,/)).toBeOnTheScreen();
  });

  it('shows an ad', async () => {
    await renderMonth(AMMERSEE, '2027-07');

    expect(queryAd()).toBeOnTheScreen();
  });

  it('marks sky events in the grid', async () => {
    await renderMonth(AMMERSEE, '2026-08');

    expect(getButton(/^Wed 12 Aug 2026/)).toHaveAccessibleName(
      /Partial solar eclipse, Perseid meteors, New moon$/,
    );
  });
});

describe('night detail', () => {
  it.each([
    'Dark sky, 20:53–06:01, 9 h 8 min',
    'Moon, Interferes until 02:42, 45% lit',
    'Core visible, 03:54–06:01, 2 h 7 min',
    /^Core direction, 13\d° SE to 15\d° SSE$/,
    'Core peak, 19° at 06:01',
  ])('shows %s', async (label) => {
    await openMarchNight();

    expect(getDetail().getByLabelText(label)).toBeOnTheScreen();
  });

  it('shows the three parts of the score', async () => {
    await openMarchNight();

    const parts = getDetail().getAllByLabelText(/points$/);
    expect(parts.map(({ props }) => props['aria-label'])).toEqual([
      'Core time, 14 of 60 points',
      'Moon-free, 11 of 30 points',
      'Core height, 6 of 10 points',
    ]);
  });

  it('opens from a sky event and describes it', async () => {
    await renderMonth(AMMERSEE, '2027-12');

    await pressButton('Tue 14 Dec, Geminid meteors');

    expect(
      getDetail().getByText(/^The radiant is 75° high.*Moonlight hides/),
    ).toBeOnTheScreen();
  });

  it('stands beside the grid in a wide window', async () => {
    await openMarchNight({ windowSize: TABLET });

    expect(screen.getByText('Night of Sun 14 Mar')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});

describe('"Plan this night"', () => {
  it('opens Plan at the start of the core window', async () => {
    await openMarchNight();

    await pressButton('Plan this night');

    expect(getButton(/^Change time.*03:54/)).toBeOnTheScreen();
    expect(screen.getByText('Core visible 03:54–06:01')).toBeOnTheScreen();
  });

  it.each([
    ['a core window', AMMERSEE],
    ['darkness', SVALBARD],
  ])('opens the same night without %s', async (_, place) => {
    await renderMonth(place, '2027-06');
    await pressButton(/^Mon 21 Jun 2027/);

    await pressButton('Plan this night');

    expect(screen.getByText(/^Monday night/)).toBeOnTheScreen();
  });
});
