import type { LocalePreferences, SystemService } from '@/services/system';

import { version } from '../../package.json';
import { observeField, type ScenarioStore } from './scenario-store';

export interface SystemScenario {
  isOnline: boolean;
  isForeground: boolean;
  locale: LocalePreferences;
  openSettingsCount: number;
}

export const DEFAULT_SYSTEM_SCENARIO: SystemScenario = {
  isOnline: true,
  isForeground: true,
  locale: { units: 'metric', clockFormat: '24', firstWeekdayIndex: 1 },
  openSettingsCount: 0,
};

export const createFakeSystem = (
  scenario: ScenarioStore<SystemScenario>,
): SystemService => ({
  appVersion: version,
  isForeground: observeField(scenario, 'isForeground'),
  locale: observeField(scenario, 'locale'),
  openSettings: () =>
    scenario.setState({
      openSettingsCount: scenario.getState().openSettingsCount + 1,
    }),
});
