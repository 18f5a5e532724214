import { useTranslation } from 'react-i18next';

import { useActiveLocation } from '@/hooks/useActiveLocation';
import { useHydration } from '@/hooks/useHydration';
import { NoLocationPage } from '@/screens/shared/NoLocationPage';
import { cameraProfilesStore } from '@/stores/camera-profiles.store';
import { skyStore } from '@/stores/sky.store';

import { LocationSky } from './LocationSky';

export const SkyScreen = () => {
  const { t } = useTranslation();
  const location = useActiveLocation();
  const isHydrated = [
    useHydration(skyStore),
    useHydration(cameraProfilesStore),
  ].every(Boolean);

  if (!location) return <NoLocationPage title={t('common.tabs.sky')} />;
  return isHydrated && <LocationSky location={location} />;
};
