import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions, ScrollView } from 'react-native';

import { openExposureCalculator } from '@/actions/calculators';
import { setCocMm, setCocMode, setUnits } from '@/stores/settings.store';

import {
  advanceTime,
  fillField,
  layOutElement,
  PHONE,
  pressButton,
  pressTab,
  renderApp,
  TABLET,
} from '../app';
import {
  expectFieldText,
  expectReadout,
  fillFields,
  renderCalculator,
} from '../calculator';

const CHECK_4_LENS = {
  'Focal length': '24',
  Aperture: '2.8',
  'Circle of confusion': '0.03',
};

describe('acceptance check 4: hyperfocal and depth of field', () => {
  it('gives a hyperfocal distance of 6.88 m', async () => {
    await renderCalculator('hyperfocal');

    await fillFields(CHECK_4_LENS);

    expectReadout('6.88 m');
  });

  it('gives an infinite far limit at 10 m', async () => {
    await renderCalculator('depth-of-field');

    await fillFields({ ...CHECK_4_LENS, 'Focus distance': '10' });

    expectReadout('4.07 m – ∞');
  });
});

describe('acceptance check 5: NPF', () => {
  it('gives 12.0 s', async () => {
    await renderCalculator('npf');

    await fillFields({
      'Focal length': '20',
      Aperture: '1.8',
      'Pixel pitch': '5.9',
    });

    expectReadout('12.0 s');
  });
});

describe('acceptance check 6: ND filter', () => {
  it('gives 17.1 s', async () => {
    await renderCalculator('nd-filter');

    await fillFields({
      'Shutter speed': '1/60',
      'Filter (stops or ND number)': '10',
    });

    expectReadout('17.1 s');
  });
});

describe.each([
  ['depth-of-field', 'Aperture'],
  ['hyperfocal', 'Aperture'],
  ['npf', 'Aperture'],
  ['exposure', 'Aperture'],
  ['equivalent-exposure', 'Aperture'],
  ['equivalent-exposure', 'New aperture'],
  ['equivalent-focal-length', 'Aperture'],
  ['sunny-16', 'Aperture'],
  ['focus-stacking', 'Aperture'],
])('acceptance check 7: %s with an invalid %s', (calculatorId, label) => {
  it.each(['', '0'])('shows the range and no result for "%s"', async (text) => {
    await renderCalculator(calculatorId);

    await fillField(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter f/0.7 to f/64.');
    expectReadout('No result');
    expect(screen.queryByRole('img')).toBeNull();
  });
});

describe('Tools', () => {
  it('lists the 14 calculators in order', async () => {
    await renderApp({ path: '/tools', settings: { adsRemoved: true } });

    const names = screen
      .getAllByRole('button')
      .map(({ props }) => props.accessibilityLabel);

    expect(names).toEqual([
      'Depth of field',
      'Hyperfocal',
      'NPF',
      '500 rule',
      'Exposure/EV',
      'Equivalent exposure',
      'ND filter',
      'Star trails',
      'Field of view',
      'Equivalent focal length',
      'Crop factor',
      'Time-lapse',
      'Sunny 16',
      'Focus stacking',
    ]);
  });

  it('shows the list beside the calculator on a tablet', async () => {
    await renderApp({ path: '/tools', windowSize: TABLET });

    await pressButton('500 rule');

    expect(screen.getByRole('button', { name: '500 rule' })).toBeSelected();
    expectReadout('20.8 s');
  });

  it('leads back to the list after a tablet window narrows', async () => {
    await renderApp({ path: '/tools', windowSize: TABLET });
    await pressButton('500 rule');
    const window = { ...Dimensions.get('window'), ...PHONE };
    await act(async () => Dimensions.set({ window }));

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  });

  it('shows the list after a system back from a linked calculator', async () => {
    await renderCalculator('npf');
    await act(async () => router.back());
    expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  });

  it('explains a link to an unknown calculator', async () => {
    await renderCalculator('missing');

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('a calculator', () => {
  it('enters the value of a chip', async () => {
    await renderCalculator('rule-500');

    await pressButton('Focal length: 50');

    expectReadout('10.0 s');
  });

  it('remembers its inputs after a restart', async () => {
    const { restartApp } = await renderCalculator('rule-500');
    await fillField('Focal length', '12,5');

    await restartApp('/tools');
    await pressButton('500 rule');

    expectReadout('40.0 s');
  });

  it('opens its glossary term', async () => {
    await renderCalculator('npf');

    await pressButton('Explain NPF');

    expect(screen.getByRole('heading', { name: 'NPF rule' })).toBeOnTheScreen();
  });

  it.each([PHONE, { width: 320, height: 568 }, { width: 844, height: 390 }])(
    'keeps the readout outside the scrolling form at $width × $height',
    async (windowSize) => {
      await renderCalculator('npf', { windowSize });

      const scrollingReadouts = screen
        .UNSAFE_getAllByType(ScrollView)
        .flatMap((scrollView) =>
          within(scrollView).queryAllByTestId('readout'),
        );

      expect(screen.getByTestId('readout')).toBeOnTheScreen();
      expect(scrollingReadouts).toHaveLength(0);
    },
  );

  it.each([
    ['depth-of-field', /sharp from 2.12 m to 5.15 m/],
    ['hyperfocal', /sharp from 1.26 m to ∞/],
    ['exposure', /EV −6.4 .* Milky Way/],
    ['star-trails', /turn 31.0°/],
    ['field-of-view', /73.7° wide and 53.1° high/],
    ['crop-factor', /23.5 × 15.6 mm/],
    ['focus-stacking', /4 frames/],
  ])('draws the %s figure', async (calculatorId, name) => {
    await renderCalculator(calculatorId);

    await layOutElement(screen.getByRole('img'), { width: 330, height: 100 });

    expect(screen.getByRole('img', { name })).not.toBeEmptyElement();
  });

  it('lists the focus distance of each frame of a stack', async () => {
    await renderCalculator('focus-stacking');

    await fillFields({ Aperture: '8', 'Circle of confusion': '0.03' });

    expect(screen.getByLabelText('Frame 2, 1.27 m')).toBeOnTheScreen();
  });
});

describe('a change of settings', () => {
  it('converts the distances of an open form', async () => {
    await renderCalculator('depth-of-field');
    await fillFields({ ...CHECK_4_LENS, 'Focus distance': '10' });

    await act(() => setUnits('imperial'));

    expectFieldText('Focus distance', '32.81');
    expectReadout('13.4 ft – ∞');
  });

  it('converts the distances of an untouched form', async () => {
    await renderCalculator('depth-of-field', {
      settings: { units: 'imperial' },
    });

    await act(() => setUnits('metric'));

    expectFieldText('Focus distance', '3.048');
  });

  it('converts distances that were saved in the other units', async () => {
    const { restartApp } = await renderCalculator('depth-of-field');
    await fillField('Focus distance', '10');
    await restartApp('/tools');

    await act(() => setUnits('imperial'));
    await pressButton('Depth of field');

    expectFieldText('Focus distance', '32.81');
  });

  it('applies a manual circle of confusion at once', async () => {
    await renderCalculator('hyperfocal');
    await fillFields(CHECK_4_LENS);

    await act(() => Promise.all([setCocMode('manual'), setCocMm(0.015)]));

    expectFieldText('Circle of confusion', '0.015');
    expectReadout('13.7 m');
  });
});

describe('openExposureCalculator', () => {
  const openMoonExposure = async () => {
    await act(async () =>
      openExposureCalculator({ iso: 100, aperture: 8, shutterS: 1 / 250 }),
    );
    await advanceTime();
  };

  it('replaces the values of the calculator if it is already open', async () => {
    await renderCalculator('exposure');
    await fillField('ISO', '800');
    await pressTab('More');

    await openMoonExposure();

    expectFieldText('Shutter speed', '1/250');
    expectReadout('14.0 EV');
  });

  it.each(['/more', '/tools/npf'])(
    'leads back to the list when called from %s',
    async (path) => {
      await renderApp({ path });
      await openMoonExposure();

      await pressButton('Back');

      expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
    },
  );
});
