import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/i18n';

import type { WatchServices } from './services';
import { WatchScreen } from './WatchScreen';

/** Returns the root component. */
export const createWatchApp = (services: WatchServices) => {
  const WatchApp = () => (
    <I18nextProvider i18n={i18n}>
      <WatchScreen {...services} />
    </I18nextProvider>
  );
  return WatchApp;
};
