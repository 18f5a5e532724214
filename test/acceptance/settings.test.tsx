import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { screen } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { DEFAULT_PALETTE, RED_PALETTE } from '@/theme/palette';
import { PaletteProvider } from '@/theme/PaletteProvider';

import { AMMERSEE } from '../../dev/sample-places';
import { version } from '../../package.json';
import {
  fillField,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
  selectSegment,
} from '../app';

const SETTINGS_PATH = '/more/settings';
const ABOUT_PATH = '/more/about';
const US_LOCALE = {
  units: 'imperial',
  clockFormat: '12',
  firstWeekdayIndex: 0,
};

const getSelectedSegments = () =>
  screen
    .UNSAFE_getAllByType(SegmentedControl)
    .map(({ props }) => props.values[props.selectedIndex]);

const getPalette = () => screen.UNSAFE_getByType(PaletteProvider).props.palette;

const getRedModeSwitch = () => screen.getByRole('switch', { name: 'Red mode' });

const openSettings = async () => {
  await pressTab('More');
  await pressButton('Settings');
};

describe('More', () => {
  it.each([
    'Saved shots',
    'Camera profiles',
    'Recipes',
    'Glossary',
    'Settings',
    'Remove ads',
    'About',
  ])('opens %s', async (name) => {
    await renderApp({ path: '/more' });

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('marks Remove ads as purchased once ads are removed', async () => {
    await renderApp({ path: '/more', settings: { adsRemoved: true } });

    expect(screen.getByText(/^Purchased/)).toBeOnTheScreen();
  });
});

describe('units and time format', () => {
  it('defaults to the preferences of the device', async () => {
    await renderApp({ path: SETTINGS_PATH, scenario: { locale: US_LOCALE } });

    expect(getSelectedSegments()).toEqual(['Imperial', '12-hour', 'Automatic']);
  });

  it('keeps the choices after a restart', async () => {
    const { restartApp } = await renderApp({ path: SETTINGS_PATH });
    await selectSegment('Imperial');
    await selectSegment('12-hour');

    await restartApp(SETTINGS_PATH);

    expect(getSelectedSegments()).toEqual(['Imperial', '12-hour', 'Automatic']);
  });

  it('applies the time format to an open Plan', async () => {
    await renderApp({
      places: [AMMERSEE],
      scenario: { frozenTime: '2027-06-21T06:17Z' },
    });
    await openSettings();

    await selectSegment('12-hour');
    await pressTab('Plan');

    expect(screen.getByLabelText('Solar noon, 1:18 PM')).toBeOnTheScreen();
  });

  it('applies the units to an open calculator', async () => {
    await renderApp({ path: '/tools/hyperfocal' });
    await openSettings();

    await selectSegment('Imperial');
    await pressTab('Tools');

    expect(screen.getByTestId('readout')).toHaveTextContent(/ft$/);
  });
});

describe('circle of confusion', () => {
  const renderManualMode = () =>
    renderApp({ path: SETTINGS_PATH, settings: { cocMode: 'manual' } });

  it('applies a manual value to an open calculator', async () => {
    await renderApp({ path: '/tools/hyperfocal' });
    await openSettings();

    await selectSegment('Manual');
    await fillField('Diameter', '0,015 mm');
    await pressTab('Tools');

    expect(screen.getByLabelText('Circle of confusion')).toHaveDisplayValue(
      '0.015',
    );
  });

  it('keeps a manual value after a restart', async () => {
    const { restartApp } = await renderManualMode();
    await fillField('Diameter', '0.02');

    await restartApp(SETTINGS_PATH);

    expect(screen.getByLabelText('Diameter')).toHaveDisplayValue('0.02');
  });

  it.each(['', '0', '30', 'small'])(
    'names the valid range for "%s"',
    async (text) => {
      await renderManualMode();

      await fillField('Diameter', text);

      expect(screen.getByRole('alert')).toHaveTextContent(/0.0005 mm to 1 mm/);
    },
  );

  it('does not save an invalid value', async () => {
    const { restartApp } = await renderManualMode();
    await fillField('Diameter', '30');

    await restartApp(SETTINGS_PATH);

    expect(screen.getByLabelText('Diameter')).toHaveDisplayValue('0.03');
  });

  it('does not keep the valid prefix of an invalid value', async () => {
    await renderManualMode();

    await fillField('Diameter', '1');
    await fillField('Diameter', '15');

    expect(screen.getByRole('alert')).toHaveTextContent(/still use 0.03 mm/);
  });

  it('opens its glossary term', async () => {
    await renderApp({ path: SETTINGS_PATH });

    await pressButton('What is the circle of confusion?');

    expect(screen.getByText(/^The largest spot of blur/)).toBeOnTheScreen();
  });
});

describe('red mode', () => {
  it('applies the red palette at once', async () => {
    await renderApp({ path: SETTINGS_PATH });

    await pressElement(getRedModeSwitch());

    expect(getPalette()).toBe(RED_PALETTE);
  });

  it('restores the default palette when switched off', async () => {
    await renderApp({ path: SETTINGS_PATH, settings: { isRedMode: true } });

    await pressElement(getRedModeSwitch());

    expect(getPalette()).toBe(DEFAULT_PALETTE);
  });

  it.each(['/', SETTINGS_PATH])(
    'stays on after a restart when set at %s',
    async (path) => {
      const { restartApp } = await renderApp({ path });
      await pressElement(getRedModeSwitch());

      await restartApp();

      expect(getPalette()).toBe(RED_PALETTE);
    },
  );

  it('shows in Settings the state that was set on Plan', async () => {
    await renderApp();
    await pressElement(getRedModeSwitch());

    await openSettings();

    expect(getRedModeSwitch()).toBeChecked();
  });

  it('renders no native switch, whose colours the palette cannot set', async () => {
    await renderApp({ path: SETTINGS_PATH, settings: { isRedMode: true } });

    expect(screen.UNSAFE_queryByType(Switch)).toBeNull();
  });
});

describe('About', () => {
  it('shows the version of the app', async () => {
    await renderApp({ path: ABOUT_PATH });

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('defines golden and blue hour', async () => {
    await renderApp({ path: ABOUT_PATH });

    expect(screen.getByLabelText('Golden hour, 6° to −4°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Blue hour, −4° to −6°')).toBeOnTheScreen();
  });

  it('gives the points of the three score parts', async () => {
    await renderApp({ path: ABOUT_PATH });

    const points = screen
      .getAllByText(/^Up to/)
      .map(({ props }) => props.children);

    expect(points).toEqual(['Up to 60', 'Up to 30', 'Up to 10']);
  });

  it('says what stays on the device', async () => {
    await renderApp({ path: ABOUT_PATH });

    expect(screen.getByText(/no account and no server/)).toBeOnTheScreen();
  });

  it('credits OpenStreetMap as its licence requires', async () => {
    await renderApp({ path: ABOUT_PATH });

    expect(
      screen.getByText(/© OpenStreetMap contributors.*ODbL/),
    ).toBeOnTheScreen();
  });

  it('links to the license text of a bundled package', async () => {
    await renderApp({ path: ABOUT_PATH });

    await pressButton('Open-source licences');
    await pressButton('@expo-google-fonts/inter');

    expect(
      screen.getByText(/^Copyright 2020 The Inter Project Authors/),
    ).toBeOnTheScreen();
  });
});
