import { useMemo } from 'react';

import type { TimeFormat } from '@/helpers/format';
import { useServices } from '@/services';
import type { LocalePreferences } from '@/services/system';
import { settingsStore } from '@/stores/settings.store';

import { useObservable } from './useObservable';

/** Returns the device's preferences, overridden by the user's settings. */
export const usePreferences = (): LocalePreferences => {
  const locale = useObservable(useServices().system.locale);
  const units = settingsStore.useData((settings) => settings.units);
  const clockFormat = settingsStore.useData((settings) => settings.clock);
  return {
    units: units ?? locale.units,
    clockFormat: clockFormat ?? locale.clockFormat,
    firstWeekdayIndex: locale.firstWeekdayIndex,
  };
};

export const useTimeFormat = (timezone: string): TimeFormat => {
  const { clockFormat } = usePreferences();
  return useMemo(() => ({ timezone, clockFormat }), [timezone, clockFormat]);
};
