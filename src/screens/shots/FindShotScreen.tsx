import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/actions/navigation';
import { openShotMatches } from '@/actions/shot-navigation';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PageScroll } from '@/components/PageScroll';
import { SplitView } from '@/components/SplitView';
import { formatAngleParam } from '@/helpers/shots/search-text';
import { useActiveLocation } from '@/hooks/useActiveLocation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { GpsDeniedBanner } from '@/screens/shared/GpsDeniedBanner';
import { NoLocationState } from '@/screens/shared/NoLocationState';
import {
  startShotSearch,
  updateFinderForm,
  useShotFinderStore,
} from '@/stores/shot-finder.store';
import type { ShotSearch } from '@/types/shot-search';

import { ShotFinderForm } from './ShotFinderForm';
import { ShotMatches } from './ShotMatches';

/** Sky passes its crosshair as the params `azimuthDeg` and `altitudeDeg`. */
export const FindShotScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const location = useActiveLocation();
  const search = useShotFinderStore((finder) => finder.search);
  const { azimuthDeg, altitudeDeg } = useLocalSearchParams<{
    azimuthDeg?: string;
    altitudeDeg?: string;
  }>();

  useEffect(() => {
    if (!azimuthDeg || !altitudeDeg) return;
    updateFinderForm({
      targetKind: 'direction',
      azimuthText: formatAngleParam(azimuthDeg),
      altitudeText: formatAngleParam(altitudeDeg),
    });
  }, [azimuthDeg, altitudeDeg]);

  const submitSearch = (nextSearch: ShotSearch) => {
    startShotSearch(nextSearch);
    if (!isWide) openShotMatches();
  };

  const form = (
    <>
      <PageHeader title={t('shots.finder.title')} onBack={navigateBack} />
      {location ? (
        <ShotFinderForm location={location} onSubmit={submitSearch} />
      ) : (
        <PageScroll>
          <GpsDeniedBanner />
          <NoLocationState />
        </PageScroll>
      )}
    </>
  );
  if (!isWide) return <Page>{form}</Page>;

  const matches = search ? (
    <ShotMatches search={search} />
  ) : (
    <PageScroll>
      <EmptyState
        icon="image-filter-center-focus"
        title={t('shots.results.idleTitle')}
        message={t('shots.results.idleMessage')}
      />
    </PageScroll>
  );
  return (
    <Page>
      <SplitView list={form} detail={matches} />
    </Page>
  );
};
