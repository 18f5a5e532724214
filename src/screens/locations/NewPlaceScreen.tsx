import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/actions/navigation';
import { isPlaceLimitReached } from '@/actions/places';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PageScroll } from '@/components/PageScroll';
import { MAX_PLACE_COUNT } from '@/types/location';

import { PlaceForm } from './PlaceForm';

export const NewPlaceScreen = () => {
  const { t } = useTranslation();
  // Fixed at mount: saving the last permitted place must not unmount the form.
  const [isAtLimit] = useState(isPlaceLimitReached);
  if (!isAtLimit) return <PlaceForm place={null} />;

  return (
    <Page>
      <PageHeader title={t('common.noLocation.add')} onBack={navigateBack} />
      <PageScroll>
        <EmptyState
          icon="map-marker-multiple-outline"
          title={t('locations.limit.title')}
          message={t('locations.limit.message', { maxCount: MAX_PLACE_COUNT })}
        >
          <Button
            label={t('locations.limit.action')}
            onPress={() => router.dismissTo('/locations')}
          />
        </EmptyState>
      </PageScroll>
    </Page>
  );
};
