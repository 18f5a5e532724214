import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
  TABLET,
} from '../app';

const RECIPES_PATH = '/more/recipes';
const GLOSSARY_PATH = '/more/glossary';

const getRecipeTitles = () =>
  screen.getAllByHintText(/^ISO/).map((row) => row.props.accessibilityLabel);

const getExposureTexts = () =>
  ['ISO', 'Aperture', 'Shutter speed'].map(
    (label) => screen.getByLabelText(label).props.value,
  );

const getHeading = (name) => screen.getByRole('heading', { name });

const pressLink = (name) => pressElement(screen.getByRole('link', { name }));

describe('acceptance check 9: recipes', () => {
  it('shows only Milky Way recipes under the Milky Way filter', async () => {
    await renderApp();
    await pressTab('More');
    await pressButton('Recipes');

    await pressButton('Milky Way');

    expect(getRecipeTitles()).toEqual([
      'Core under a dark sky',
      'Pinpoint stars',
      'Kit lens on a crop sensor',
      'Panorama of the arch',
      'Stacked sky for low noise',
      'Tracked sky',
      'Core close-up at 50 mm',
      'Core near a town',
      'Core with a lit foreground',
      'Core over moonlit land',
    ]);
  });

  it('prefills ISO, aperture and shutter with "Open in calculator"', async () => {
    await renderApp({ path: RECIPES_PATH });
    await pressButton('Milky Way');
    await pressButton('Pinpoint stars');

    await pressButton('Open in calculator');

    expect(getExposureTexts()).toEqual(['5000', 'f/1.8', '10']);
  });

  it('replaces the values of a calculator that is already open', async () => {
    await renderApp({ path: '/tools/exposure' });
    await fillField('ISO', '640');
    await pressTab('More');
    await pressButton('Recipes');
    await pressButton('Full moon, high in the sky');

    await pressButton('Open in calculator');

    expect(getExposureTexts()).toEqual(['100', 'f/8', '1/250']);
  });
});

describe('Recipes', () => {
  it('shows the other categories again after All is chosen', async () => {
    await renderApp({ path: RECIPES_PATH });
    await pressButton('Milky Way');

    await pressButton('All');

    expect(getRecipeTitles()).toContain('Full moon, high in the sky');
  });

  it('shows the camera settings of a recipe', async () => {
    await renderApp({ path: RECIPES_PATH });

    await pressButton('Tracked sky');

    expect(screen.getByLabelText('ISO, 800')).toBeOnTheScreen();
    expect(screen.getByLabelText('Aperture, f/2.8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shutter, 2 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('White balance, 4300 K')).toBeOnTheScreen();
  });

  it('shows the focus advice and notes of a recipe', async () => {
    await renderApp({ path: `${RECIPES_PATH}/fireworks` });

    expect(screen.getByText(/^Autofocus on the first burst/)).toBeOnTheScreen();
    expect(screen.getByText(/^Stand upwind/)).toBeOnTheScreen();
  });

  it('keeps the filter after a recipe is closed', async () => {
    await renderApp({ path: RECIPES_PATH });
    await pressButton('Moon');
    await pressButton('Earthshine');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Moon' })).toBeSelected();
  });

  it('explains a term of a recipe', async () => {
    await renderApp({ path: `${RECIPES_PATH}/fireworks` });

    await pressLink('Bulb mode');

    expect(screen.getByText(/holds the shutter open/)).toBeOnTheScreen();
  });

  it('shows the not-found state for an unknown recipe id', async () => {
    await renderApp({ path: `${RECIPES_PATH}/unknown` });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });

  it('shows the list beside the selected recipe on a tablet', async () => {
    await renderApp({ path: RECIPES_PATH, windowSize: TABLET });

    await pressButton('Tracked sky');

    expect(screen.getByRole('button', { name: 'Tracked sky' })).toBeSelected();
    expect(getHeading('Tracked sky')).toBeOnTheScreen();
  });

  it('replaces a selected recipe that the filter hides on a tablet', async () => {
    await renderApp({ path: RECIPES_PATH, windowSize: TABLET });
    await pressButton('Tracked sky');

    await pressButton('Star trails');

    expect(getHeading('Circles around the pole')).toBeOnTheScreen();
  });
});

describe('Glossary', () => {
  it('lists terms under their initial', async () => {
    await renderApp({ path: GLOSSARY_PATH });

    expect(getHeading('A')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Airglow' })).toBeOnTheScreen();
  });

  it('filters terms, ignoring case and accents', async () => {
    await renderApp({ path: GLOSSARY_PATH });

    await fillField('Search terms', 'ZÉNITH');

    expect(screen.getByRole('button', { name: 'Zenith' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Airglow' })).toBeNull();
  });

  it('shows "No matching term." for an unknown word', async () => {
    await renderApp({ path: GLOSSARY_PATH });

    await fillField('Search terms', 'quasar');

    expect(screen.getByText('No matching term.')).toBeOnTheScreen();
  });

  it('clears the search from the empty state', async () => {
    await renderApp({ path: GLOSSARY_PATH });
    await fillField('Search terms', 'quasar');

    await pressButton('Show all terms');

    expect(screen.getByRole('button', { name: 'Airglow' })).toBeOnTheScreen();
  });

  it('follows a related term within the sheet', async () => {
    await renderApp({ path: GLOSSARY_PATH });
    await pressButton('Aperture');

    await pressLink('T-stop');

    expect(getHeading('T-stop')).toBeOnTheScreen();
    expect(screen.getByText(/^A cinema lens marking/)).toBeOnTheScreen();
  });

  it('reopens on the pressed term after a related term was shown', async () => {
    await renderApp({ path: GLOSSARY_PATH });
    await pressButton('Aperture');
    await pressLink('T-stop');
    await pressButton('Close');

    await pressButton('Aperture');

    expect(getHeading('Aperture')).toBeOnTheScreen();
  });
});
