import { screen } from '@testing-library/react-native';

import { pressTab, renderApp } from './app';

export const REMOVE_ADS_PATH = '/more/remove-ads';
export const BUY_LABEL = 'Remove ads for $4.99';

export const renderRemoveAds = (scenario = {}) =>
  renderApp({ path: REMOVE_ADS_PATH, scenario });

export const queryAd = () => screen.queryByText('Ad placeholder');

export const expectPlanWithAd = async () => {
  await pressTab('Plan');
  expect(queryAd()).toBeOnTheScreen();
};

export const expectPlanWithoutAd = async () => {
  await pressTab('Plan');
  expect(screen.getByText('Solar noon')).toBeOnTheScreen();
  expect(queryAd()).toBeNull();
};
