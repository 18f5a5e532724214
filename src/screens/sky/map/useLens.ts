import { computeLensCoverage } from '@/helpers/sky/lens';
import { FULL_FRAME } from '@/photography';
import { cameraProfilesStore } from '@/stores/camera-profiles.store';
import { skyStore, updateLensSettings } from '@/stores/sky.store';
import { setMapZoom } from '@/stores/sky-view.store';
import type { LensSettings } from '@/types/sky';

/** Also undoes any pinch, so that the whole frame is in view. */
export const changeLens = (changes: Partial<LensSettings>): void => {
  void updateLensSettings(changes);
  setMapZoom(1);
};

/** `profile` is undefined, and full frame is assumed, if none is saved. */
export const useLens = () => {
  const { isLensFrameShown, focalLengthMm, isPortrait, cameraProfileId } =
    skyStore.useData((sky) => sky);
  const profiles = cameraProfilesStore.useData((data) => data.profiles);
  const profile =
    profiles.find(({ id }) => id === cameraProfileId) ??
    profiles.find(({ isDefault }) => isDefault);
  const coverage = computeLensCoverage(
    profile ?? FULL_FRAME,
    focalLengthMm,
    isPortrait,
  );
  return {
    isLensFrameShown,
    focalLengthMm,
    isPortrait,
    profiles,
    profile,
    coverage,
  };
};
