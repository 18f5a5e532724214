import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/** Returns a function that pops every locations screen off the root stack. */
export const useCloseLocations = (): (() => void) => {
  const navigation = useNavigation();
  return useCallback(() => {
    const routes = navigation.getState()?.routes ?? [];
    const screenCount = routes.filter(({ name }) =>
      name.startsWith('locations/'),
    ).length;
    if (screenCount > 0) navigation.dispatch(StackActions.pop(screenCount));
  }, [navigation]);
};
