import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { fillField, renderApp } from './app';

export const renderCalculator = (calculatorId, options = {}) =>
  renderApp({ path: `/tools/${calculatorId}`, ...options });

export const fillFields = async (textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
};

/** Types `text` and leaves the field, which ends the edit. */
export const submitField = async (label, text) => {
  await fillField(label, text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
};

export const expectReadout = (expected) =>
  expect(
    within(screen.getByTestId('readout')).getByText(expected),
  ).toBeOnTheScreen();

export const expectFieldText = (label, expected) =>
  expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);
