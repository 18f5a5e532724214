import { router } from 'expo-router';

import { i18n } from '@/i18n';
import { setShotDraft } from '@/stores/shot-draft.store';
import { removeShot, shotsStore, upsertShot } from '@/stores/shots.store';
import { showToast } from '@/stores/toast.store';
import { MAX_SHOT_COUNT, type Shot, type ShotDraft } from '@/types/shot';

/** Refuses at `MAX_SHOT_COUNT`, before the user has typed anything. */
export const openNewShot = async (draft: ShotDraft): Promise<void> => {
  await shotsStore.hydrate();
  if (shotsStore.getData().shots.length >= MAX_SHOT_COUNT) {
    showToast({
      kind: 'error',
      message: i18n.t('shots.errors.tooManyShots', { max: MAX_SHOT_COUNT }),
    });
    return;
  }
  setShotDraft(draft);
  router.navigate('/shots/new');
};

export const deleteShot = (shot: Shot): void => {
  void removeShot(shot.id);
  showToast({
    kind: 'info',
    message: i18n.t('shots.detail.deleted'),
    action: { label: i18n.t('common.undo'), onPress: () => upsertShot(shot) },
  });
};
