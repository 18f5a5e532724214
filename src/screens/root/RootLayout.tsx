import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useHydration } from '@/hooks/useHydration';
import { locationStore } from '@/stores/location.store';
import { placesStore } from '@/stores/places.store';
import { settingsStore } from '@/stores/settings.store';
import { FONT_ASSETS } from '@/theme/font-assets';

import { DeviceSync } from './DeviceSync';
import { NotificationOverlay } from './NotificationOverlay';
import { RootProviders } from './RootProviders';
import { StackLayout } from './StackLayout';

/** Keeps the splash screen up until the first frame can use the saved palette. */
export const RootLayout = () => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = [
    areFontsLoaded || fontError !== null,
    useHydration(settingsStore),
    useHydration(placesStore),
    useHydration(locationStore),
  ].every(Boolean);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RootProviders>
      <DeviceSync />
      <StackLayout />
      <NotificationOverlay />
    </RootProviders>
  );
};
