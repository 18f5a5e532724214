import { MINUTE_MS } from '@/helpers/duration';
import { formatCoordinates } from '@/helpers/format';
import { createShareText } from '@/helpers/shots/shot-text';
import { i18n } from '@/i18n';
import type { Services } from '@/services';
import { showToast } from '@/stores/toast.store';
import type { ClockFormat } from '@/types/settings';
import type { Shot } from '@/types/shot';

const EVENT_DURATION_MS = 30 * MINUTE_MS;

export const shareShot = async (
  { sharing }: Services,
  shot: Shot,
  clockFormat: ClockFormat,
): Promise<void> => {
  try {
    await sharing.shareText(shot.title, createShareText(shot, clockFormat));
  } catch {
    showToast({ kind: 'error', message: i18n.t('shots.detail.shareFailed') });
  }
};

export const addShotToCalendar = async (
  { sharing, system }: Services,
  shot: Shot,
  clockFormat: ClockFormat,
): Promise<void> => {
  try {
    const result = await sharing.openEventDialog({
      title: shot.title,
      location: formatCoordinates(shot.site),
      notes: createShareText(shot, clockFormat),
      startMs: shot.instantMs,
      endMs: shot.instantMs + EVENT_DURATION_MS,
    });
    if (result === 'denied') {
      showToast({
        kind: 'error',
        message: i18n.t('shots.detail.calendarDenied'),
        action: {
          label: i18n.t('common.openSettings'),
          onPress: system.openSettings,
        },
      });
    }
  } catch {
    showToast({
      kind: 'error',
      message: i18n.t('shots.detail.calendarFailed'),
    });
  }
};
