import { Redirect } from 'expo-router';

import { navigateBack } from '@/actions/navigation';
import { Page } from '@/components/Page';
import { useShotFinderStore } from '@/stores/shot-finder.store';

import { ShotMatches } from './ShotMatches';

export const ShotMatchesScreen = () => {
  const search = useShotFinderStore((finder) => finder.search);
  if (!search) return <Redirect href="/find-shot" />;
  return (
    <Page>
      <ShotMatches search={search} onBack={navigateBack} />
    </Page>
  );
};
