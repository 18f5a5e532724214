import { useState } from 'react';

import { navigateBack } from '@/actions/navigation';
import { deleteShot } from '@/actions/shots';
import { Page } from '@/components/Page';
import { Spinner } from '@/components/Spinner';
import { NotFoundScreen } from '@/screens/root/NotFoundScreen';
import type { Shot } from '@/types/shot';

import { ShotDetail } from './ShotDetail';
import { useRouteShot } from './useRouteShot';

export const ShotScreen = () => {
  const { isLoaded, shot: storedShot } = useRouteShot();
  // Stays on screen during the transition that follows its deletion.
  const [deletedShot, setDeletedShot] = useState<Shot>();
  const shot = storedShot ?? deletedShot;

  if (isLoaded && !shot) return <NotFoundScreen />;
  return (
    <Page>
      {shot ? (
        <ShotDetail
          shot={shot}
          onBack={navigateBack}
          onDelete={() => {
            setDeletedShot(shot);
            deleteShot(shot);
            navigateBack();
          }}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
};
