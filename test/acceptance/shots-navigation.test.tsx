import { screen } from '@testing-library/react-native';

import { TabBar } from '@/components/TabBar';
import { DEFAULT_SKY_SETTINGS } from '@/types/sky';

import { AMMERSEE, BALANCED_ROCK } from '../../dev/sample-places';
import { MOONRISE_SHOT } from '../../dev/sample-shots';
import {
  fillField,
  pressButton,
  pressTab,
  renderApp,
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

const renderPlan = (options = {}) =>
  renderApp({
    places: [BALANCED_ROCK],
    stores: {
      shots: { shots: [MOONRISE_SHOT] },
      sky: { ...DEFAULT_SKY_SETTINGS, mode: 'map' },
    },
    ...options,
  });

/** A second tab navigator would mount a second `TabBar`. */
const expectTabInOnlyNavigator = (name) => {
  expect(screen.getByRole('tab', { name })).toBeSelected();
  expect(screen.UNSAFE_getAllByType(TabBar)).toHaveLength(1);
};

describe('navigation from the shot finder', () => {
  it('leads to Sky without a second tab navigator', async () => {
    await renderFinder();
    await selectSegment('Direction');
    await pressButton('Take from Sky');
    expectTabInOnlyNavigator('Sky');
  });

  it('takes the direction of the crosshair', async () => {
    await renderFinder({
      path: '/find-shot?azimuthDeg=118.2345&altitudeDeg=0',
    });

    expect(screen.getByLabelText('Azimuth')).toHaveDisplayValue('118.23');
    expect(screen.getByLabelText('Altitude')).toHaveDisplayValue('0');
  });

  it('keeps the other fields during a visit to Sky', async () => {
    await renderFinder({
      stores: { sky: { ...DEFAULT_SKY_SETTINGS, mode: 'dial' } },
    });
    await pressButton('Sun');
    await fillLandmark();
    await selectSegment('Direction');
    await pressButton('Take from Sky');

    await pressButton('Find a shot here');
    await selectSegment('Landmark');

    expect(screen.getByRole('button', { name: 'Sun' })).toBeSelected();
    expect(screen.getByDisplayValue('38.72, -109.56')).toBeOnTheScreen();
  });

  it('returns to the form after a place is chosen', async () => {
    await renderFinder({ places: [BALANCED_ROCK, AMMERSEE] });
    await pressButton(/^Camera position/);
    await pressButton('Ammersee');
    expect(
      screen.getByLabelText('Camera position, Ammersee'),
    ).toBeOnTheScreen();
  });

  it('returns to the form after a place is added', async () => {
    await renderFinder();
    await pressButton(/^Camera position/);
    await pressButton('Add a location');
    await fillField('Coordinates', '48, 11');
    await pressButton('Save');
    expect(screen.getByLabelText('Camera position, Place 1')).toBeOnTheScreen();
  });

  it('leads to Plan if Sky opened it', async () => {
    await renderPlan();
    await pressTab('Sky');
    await pressButton('Find a shot here');
    await selectSegment('Landmark');
    await searchLandmark();
    await pressButton(OPEN_FIRST_MATCH);
    expectTabInOnlyNavigator('Plan');
  });

  it('leads to Plan if the list under More opened it', async () => {
    await renderPlan();
    await pressButton('All shots');
    await pressButton('Find a shot');
    await searchLandmark();
    await pressButton(OPEN_FIRST_MATCH);
    expectTabInOnlyNavigator('Plan');
  });

  it('hides the link to the previous shot in the editor of the next', async () => {
    await renderFinder();
    await searchLandmark();
    await pressButton(`Save ${FIRST_MATCH}`);
    await pressButton('Save');
    await pressButton('Save Tue 22 Jun 2027 at 23:42');
    expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
  });
});

describe('navigation from the saved shots', () => {
  it('goes back to More if Plan opened the list', async () => {
    await renderPlan();
    await pressButton('All shots');
    await pressButton('Back');
    expect(screen).toHavePathname('/more');
  });

  it('does not stack a second list if Plan opens it twice', async () => {
    await renderPlan();
    await pressButton('All shots');
    await pressTab('Plan');
    await pressButton('All shots');
    await pressButton('Back');
    expect(screen).toHavePathname('/more');
  });

  it('leads from a shot to Plan', async () => {
    await renderPlan();
    await pressButton('All shots');
    await pressButton(MOONRISE_SHOT.title);
    await pressButton('Open in Plan');
    expectTabInOnlyNavigator('Plan');
  });

  it('leads from the shot beside the list to Plan on a tablet', async () => {
    await renderPlan({ windowSize: TABLET });
    await pressButton('All shots');
    await pressButton('Open in Plan');
    expectTabInOnlyNavigator('Plan');
  });
});
