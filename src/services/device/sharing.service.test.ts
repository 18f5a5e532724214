import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createSharingService } from './sharing.service';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const TEXTS = { title: 'Moonrise', location: '48° N, 11° E', notes: '400 mm' };

const openEventDialog = (os, version) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createSharingService().openEventDialog({
    ...TEXTS,
    startMs: 0,
    endMs: 60_000,
  });
};

describe('openEventDialog', () => {
  it.each([
    ['ios', '17.0'],
    ['android', 35],
  ])('opens without a permission request on %s %s', async (os, version) => {
    await openEventDialog(os, version);

    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      ...TEXTS,
      startDate: new Date(0),
      endDate: new Date(60_000),
    });
  });

  it('reports denied access on iOS 16', async () => {
    expect(await openEventDialog('ios', '16.4')).toBe('denied');
  });

  it('opens on iOS 16 once access is granted', async () => {
    requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: true });
    expect(await openEventDialog('ios', '16.4')).toBe('opened');
  });
});
