import { fireEvent, render, screen } from '@testing-library/react-native';

import { RED_PALETTE } from '@/theme/palette';
import { PaletteProvider } from '@/theme/PaletteProvider';

import { SegmentedChoice } from './SegmentedChoice';

const OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

describe('SegmentedChoice', () => {
  it('selects through buttons instead of a native control in red mode', () => {
    const onChange = jest.fn();
    render(
      <PaletteProvider palette={RED_PALETTE} className="">
        <SegmentedChoice options={OPTIONS} value="metric" onChange={onChange} />
      </PaletteProvider>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Imperial' }));

    expect(onChange).toHaveBeenCalledWith('imperial');
  });
});
