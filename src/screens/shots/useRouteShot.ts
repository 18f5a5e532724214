import { useLocalSearchParams } from 'expo-router';

import { useHydration } from '@/hooks/useHydration';
import { shotsStore } from '@/stores/shots.store';

/** Loads the shot that the route's `id` param names. */
export const useRouteShot = () => {
  const params = useLocalSearchParams<{ id: string }>();
  const isLoaded = useHydration(shotsStore);
  const shot = shotsStore.useData(({ shots }) =>
    shots.find(({ id }) => id === params.id),
  );
  return { isLoaded, shot };
};
