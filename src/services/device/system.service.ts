import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { version } from '../../../package.json';
import type { LocalePreferences, SystemService } from '../system';

const MONDAY_INDEX = 1;

const readLocalePreferences = (): LocalePreferences => {
  const [{ measurementSystem }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    units: measurementSystem === 'us' ? 'imperial' : 'metric',
    clockFormat: uses24hourClock === false ? '12' : '24',
    // expo-localization numbers Sunday as 1.
    firstWeekdayIndex: firstWeekday ? firstWeekday - 1 : MONDAY_INDEX,
  };
};

export const createSystemService = (): SystemService => {
  const locale = createStore(readLocalePreferences);
  // Android keeps the app running while the user changes these preferences.
  AppState.addEventListener('change', () =>
    locale.setState(readLocalePreferences()),
  );

  return {
    appVersion: version,
    isForeground: {
      // iOS reports 'inactive' behind a system dialog, with the app still visible.
      getValue: () => AppState.currentState !== 'background',
      subscribe: (onChange) => {
        const subscription = AppState.addEventListener('change', onChange);
        return () => subscription.remove();
      },
    },
    locale: { getValue: locale.getState, subscribe: locale.subscribe },
    openSettings: () => void Linking.openSettings(),
  };
};
