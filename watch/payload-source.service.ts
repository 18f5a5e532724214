import { AppState } from 'react-native';

import { getWearDataLayer } from '../modules/wear-data-layer';
import type { PayloadSource } from './src/services';

export const createPayloadSource = (): PayloadSource => {
  const dataLayer = getWearDataLayer();
  return {
    readPayload: () => dataLayer.readPayload(),
    subscribe: (onChange) => {
      const subscriptions = [
        dataLayer.addListener('onPayloadChange', onChange),
        // A suspended app can miss an event.
        AppState.addEventListener('change', (state) => {
          if (state === 'active') onChange();
        }),
      ];
      return () =>
        subscriptions.forEach((subscription) => subscription.remove());
    },
  };
};
