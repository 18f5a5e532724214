import type { CalendarEvent, SharingService } from '@/services/sharing';

import type { ScenarioStore } from './scenario-store';

export interface SharingScenario {
  sharingDialogs: 'available' | 'calendarDenied' | 'unavailable';
  lastSharedText: string | null;
  lastCalendarEvent: CalendarEvent | null;
}

export const DEFAULT_SHARING_SCENARIO: SharingScenario = {
  sharingDialogs: 'available',
  lastSharedText: null,
  lastCalendarEvent: null,
};

export const createFakeSharing = (
  scenario: ScenarioStore<SharingScenario>,
): SharingService => {
  const assertAvailable = () => {
    if (scenario.getState().sharingDialogs === 'unavailable')
      throw new Error('sharingDialogs is "unavailable"');
  };

  return {
    shareText: async (_title, text) => {
      assertAvailable();
      scenario.setState({ lastSharedText: text });
    },
    openEventDialog: async (event) => {
      assertAvailable();
      if (scenario.getState().sharingDialogs === 'calendarDenied')
        return 'denied';
      scenario.setState({ lastCalendarEvent: event });
      return 'opened';
    },
  };
};
