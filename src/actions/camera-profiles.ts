import { i18n } from '@/i18n';
import { clearProfileSelections } from '@/stores/calculator-inputs.store';
import {
  cameraProfilesStore,
  removeProfile,
  upsertProfile,
} from '@/stores/camera-profiles.store';
import { showToast } from '@/stores/toast.store';
import { type CameraProfile, MAX_PROFILE_COUNT } from '@/types/camera-profile';

/** Returns false, and tells the user, if there is no room for a new profile. */
const checkProfileLimit = (profile: CameraProfile): boolean => {
  const { profiles } = cameraProfilesStore.getData();
  const otherCount = profiles.filter(({ id }) => id !== profile.id).length;
  if (otherCount < MAX_PROFILE_COUNT) return true;
  showToast({
    kind: 'error',
    message: i18n.t('cameraProfiles.errors.limit', { max: MAX_PROFILE_COUNT }),
  });
  return false;
};

/** Returns false if `profile` was refused. A failed write is reported app-wide. */
export const saveProfile = (profile: CameraProfile): boolean => {
  if (!checkProfileLimit(profile)) return false;

  const { profiles } = cameraProfilesStore.getData();
  if (profiles.length === 0) void clearProfileSelections();
  void upsertProfile(profile).then((isSaved) => {
    const message = i18n.t('cameraProfiles.saved', { name: profile.name });
    if (isSaved) showToast({ kind: 'success', message });
  });
  return true;
};

export const makeDefaultProfile = (profile: CameraProfile): void => {
  void upsertProfile({ ...profile, isDefault: true });
  void clearProfileSelections();
};

export const deleteProfile = (profile: CameraProfile): void => {
  void removeProfile(profile.id);
  showToast({
    kind: 'info',
    message: i18n.t('cameraProfiles.deleted', { name: profile.name }),
    action: {
      label: i18n.t('common.undo'),
      onPress: () => checkProfileLimit(profile) && upsertProfile(profile),
    },
  });
};
