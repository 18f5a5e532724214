import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/actions/navigation';
import { openShot, openShotFinder } from '@/actions/shot-navigation';
import { deleteShot } from '@/actions/shots';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { Spinner } from '@/components/Spinner';
import { SplitView } from '@/components/SplitView';
import { partitionShots } from '@/helpers/shots/saved-shots';
import { useHydration } from '@/hooks/useHydration';
import { useNowMs } from '@/hooks/useNowMs';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { shotsStore } from '@/stores/shots.store';

import { ShotDetail } from './ShotDetail';
import { ShotList } from './ShotList';

export const SavedShotsScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const nowMs = useNowMs();
  const isLoaded = useHydration(shotsStore);
  const shots = shotsStore.useData((data) => data.shots);
  const [selectedId, setSelectedId] = useState<string>();

  const { upcoming, past } = partitionShots(shots, nowMs);
  const selectedShot = isWide
    ? (shots.find(({ id }) => id === selectedId) ?? upcoming[0] ?? past[0])
    : undefined;

  const list = (
    <>
      <PageHeader title={t('shots.list.title')} onBack={navigateBack}>
        {shots.length > 0 && (
          <IconButton
            icon="plus"
            label={t('shots.finder.title')}
            onPress={openShotFinder}
          />
        )}
      </PageHeader>
      {isLoaded ? (
        <ShotList
          upcoming={upcoming}
          past={past}
          selectedId={selectedShot?.id}
          onSelect={isWide ? setSelectedId : openShot}
        />
      ) : (
        <Spinner />
      )}
    </>
  );
  if (!selectedShot) return <Page>{list}</Page>;

  return (
    <Page>
      <SplitView
        list={list}
        detail={
          <ShotDetail
            shot={selectedShot}
            onDelete={() => deleteShot(selectedShot)}
          />
        }
      />
    </Page>
  );
};
