// The main entry's `addEventWithForm` needs calendar access; this dialog does not.
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform, Share } from 'react-native';

import type { SharingService } from '../sharing';

const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17;

const isPermissionRequired = (): boolean =>
  Platform.OS === 'ios' &&
  parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_PERMISSION;

export const createSharingService = (): SharingService => ({
  shareText: async (title, text) => {
    await Share.share({ title, message: text }, { subject: title });
  },

  openEventDialog: async ({ title, location, notes, startMs, endMs }) => {
    if (isPermissionRequired()) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) return 'denied';
    }
    // No `timeZone`: iOS rejects a zone name that is newer than its own rules.
    await createEventInCalendarAsync({
      title,
      location,
      notes,
      startDate: new Date(startMs),
      endDate: new Date(endMs),
    });
    return 'opened';
  },
});
