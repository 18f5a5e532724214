import { Stack } from 'expo-router';

/** Screens draw their own `PageHeader`, which follows the palette. */
export const StackLayout = () => (
  <Stack screenOptions={{ headerShown: false }} />
);
