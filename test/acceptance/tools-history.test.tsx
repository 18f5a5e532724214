import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { setUnits } from '@/stores/settings.store';

import { fillField, pressButton } from '../app';
import {
  expectFieldText,
  expectReadout,
  renderCalculator,
  submitField,
} from '../calculator';
import { replaceNoBreakSpaces } from '../plain-text';

const getHistoryResults = () =>
  screen
    .queryAllByLabelText(/^Delete /)
    .map(({ props }) =>
      replaceNoBreakSpaces(props.accessibilityLabel.replace('Delete ', '')),
    );

/** Records 10.0 s for 50 mm, then 5.0 s for 100 mm. */
const renderTwoEntries = async () => {
  await renderCalculator('rule-500');
  await submitField('Focal length', '50');
  await submitField('Focal length', '100');
};

describe('calculator history', () => {
  it('lists finished edits, newest first', async () => {
    await renderTwoEntries();

    expect(getHistoryResults()).toEqual(['5.0 s', '10.0 s']);
  });

  it('records nothing while a field is being edited', async () => {
    await renderCalculator('rule-500');

    await fillField('Focal length', '5');
    await fillField('Focal length', '50');

    expect(getHistoryResults()).toEqual([]);
  });

  it('records an edit when the keyboard hides', async () => {
    await renderCalculator('rule-500');
    await fillField('Focal length', '50');

    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));

    expect(getHistoryResults()).toEqual(['10.0 s']);
  });

  it('records an edit when the calculator closes', async () => {
    await renderCalculator('rule-500');
    await fillField('Focal length', '50');

    await pressButton('Back');
    await pressButton('500 rule');

    expect(getHistoryResults()).toEqual(['10.0 s']);
  });

  it.each([
    ['a duplicate in another spelling', '50,0 mm'],
    ['invalid input', '0'],
  ])('skips %s', async (_, text) => {
    await renderTwoEntries();

    await submitField('Focal length', text);

    expect(getHistoryResults()).toEqual(['5.0 s', '10.0 s']);
  });

  it('keeps the last 20 entries', async () => {
    await renderCalculator('crop-factor');

    for (let widthMm = 20; widthMm <= 40; widthMm += 1) {
      await submitField('Sensor width', String(widthMm));
    }

    expect(getHistoryResults()).toHaveLength(20);
    expect(screen.queryByText('20 × 15.6 mm')).toBeNull();
  });

  it('restores an entry', async () => {
    await renderTwoEntries();

    await pressButton('10.0 s');

    expectFieldText('Focal length', '50');
    expectReadout('10.0 s');
  });

  it('deletes one entry', async () => {
    await renderTwoEntries();

    await pressButton('Delete 5.0 s');

    expect(getHistoryResults()).toEqual(['10.0 s']);
  });

  it('deletes all entries', async () => {
    await renderTwoEntries();

    await pressButton('Clear');

    expect(getHistoryResults()).toEqual([]);
  });

  it('undoes a deletion', async () => {
    await renderTwoEntries();
    await pressButton('Clear');

    await pressButton('Undo');

    expect(getHistoryResults()).toEqual(['5.0 s', '10.0 s']);
  });

  it('keeps an infinite far limit after a restart', async () => {
    const { restartApp } = await renderCalculator('depth-of-field');
    await submitField('Focus distance', '10');

    await restartApp('/tools/depth-of-field');

    expect(getHistoryResults()).toEqual(['4.17 m – ∞']);
  });

  it('follows the units setting', async () => {
    await renderCalculator('depth-of-field');
    await submitField('Focus distance', '10');

    await act(() => setUnits('imperial'));

    expect(getHistoryResults()).toEqual(['13.7 ft – ∞']);
    expect(screen.getByText(/^24 mm · f\/2.8 · 32.81 ft/)).toBeOnTheScreen();
  });
});
