import { screen, within } from '@testing-library/react-native';

import {
  AMMERSEE,
  BALANCED_ROCK,
  SVALBARD,
  THINGVELLIR,
} from '../../dev/sample-places';
import { fillField, pressButton, renderApp } from '../app';

// Expected times and angles are PyEphem's, from test/fixtures/ephemeris.json.
const renderPlan = (place, frozenTime, options = {}) =>
  renderApp({ places: [place], scenario: { frozenTime }, ...options });

const renderSolstice = (options) =>
  renderPlan(AMMERSEE, '2027-06-21T06:17Z', options);

const getCard = (body) => within(screen.getByTestId(`${body}-card`));

describe('acceptance check 1: sun times and golden hour', () => {
  it('shows sunrise, solar noon and sunset to the minute', async () => {
    await renderSolstice();

    expect(getCard('sun').getByLabelText(/^Rise, 05:16/)).toBeOnTheScreen();
    expect(
      getCard('sun').getByLabelText('Solar noon, 13:18'),
    ).toBeOnTheScreen();
    expect(getCard('sun').getByLabelText(/^Set, 21:19/)).toBeOnTheScreen();
  });

  it('lists the golden and blue hours', async () => {
    await renderSolstice();

    expect(screen.getByLabelText(/^Blue hour, 04:35–04:52/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Golden hour, 04:52–06:05/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Golden hour, 20:30–21:44/),
    ).toBeOnTheScreen();
  });

  it('shows a sun altitude of −4° at the start of golden hour', async () => {
    await renderSolstice();

    await pressButton(/^Change time/);
    await fillField('Local time', '04:52');
    await pressButton('Set time');

    expect(getCard('sun').getByLabelText('Altitude, −4.0°')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: polar summer', () => {
  it('shows "Sun up all day" and no rise or set time', async () => {
    await renderPlan(SVALBARD, '2027-06-21T10:00Z');

    expect(screen.getByText('Sun up all day')).toBeOnTheScreen();
    expect(getCard('sun').queryByLabelText(/^(Rise|Set)/)).toBeNull();
  });

  it('scores the night 0', async () => {
    await renderPlan(SVALBARD, '2027-06-21T10:00Z');

    expect(screen.getByText('Score 0')).toBeOnTheScreen();
  });
});

describe('Plan', () => {
  it('shows the coordinates and UTC offset of the place', async () => {
    await renderSolstice();

    expect(
      screen.getByText('48.0000° N, 11.0000° E · UTC+2'),
    ).toBeOnTheScreen();
  });

  it('shows the position of each body', async () => {
    await renderSolstice();

    expect(getCard('sun').getByLabelText('Azimuth, 84.1°')).toBeOnTheScreen();
    expect(
      getCard('moon').getByLabelText('Altitude, −10.1°'),
    ).toBeOnTheScreen();
    expect(getCard('core').getByText('261.3° · −32.5°')).toBeOnTheScreen();
  });

  it('shows the phase and illumination of the moon', async () => {
    await renderSolstice();

    expect(getCard('moon').getByText('Waning gibbous')).toBeOnTheScreen();
    expect(getCard('moon').getByText('95%')).toBeOnTheScreen();
  });

  it('lists a moonset before a later moonrise', async () => {
    await renderSolstice();

    const [firstRow, secondRow] =
      getCard('moon').getAllByLabelText(/^(Rise|Set)/);
    expect(firstRow).toHaveAccessibleName(/^Set, 07:10/);
    expect(secondRow).toHaveAccessibleName(/^Rise, 23:13/);
  });

  it('names the next golden hour during the day', async () => {
    await renderSolstice();

    expect(screen.getByText('Golden hour 20:30–21:44')).toBeOnTheScreen();
  });

  it('says why the core is not visible', async () => {
    await renderSolstice();

    expect(
      screen.getByText('Monday night · The moon interferes (93% lit).'),
    ).toBeOnTheScreen();
  });

  it('follows the 12-hour setting', async () => {
    await renderSolstice({ settings: { clock: '12' } });

    expect(getCard('sun').getByLabelText(/^Set, 9:19 PM/)).toBeOnTheScreen();
  });

  it('keeps the night in progress after midnight', async () => {
    await renderPlan(BALANCED_ROCK, '2027-05-12T09:00Z');

    expect(screen.getByText(/^Tuesday night/)).toBeOnTheScreen();
  });

  it('moves to the coming night at sunrise', async () => {
    await renderPlan(BALANCED_ROCK, '2027-05-12T13:00Z');

    expect(screen.getByText(/^Wednesday night/)).toBeOnTheScreen();
  });

  it('shows a sunset after midnight with its weekday', async () => {
    await renderPlan(THINGVELLIR, '2027-06-21T12:00Z');

    expect(getCard('sun').getByLabelText(/^Set, Tue 00:0\d/)).toBeOnTheScreen();
  });

  it('shows "Sun down all day" in the polar night', async () => {
    await renderPlan(SVALBARD, '2027-12-21T11:00Z');

    expect(screen.getByText('Sun down all day')).toBeOnTheScreen();
  });

  it('says that the core never rises in the far north', async () => {
    await renderPlan(SVALBARD, '2027-12-21T11:00Z');

    expect(screen.getByText('The core never rises here')).toBeOnTheScreen();
  });

  it('says why nothing is worth shooting in the polar day', async () => {
    await renderPlan(SVALBARD, '2027-06-21T10:00Z');

    expect(
      screen.getByText('The sun stays too high for the next 24 hours.'),
    ).toBeOnTheScreen();
  });
});
