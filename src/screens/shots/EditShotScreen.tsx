import { useTranslation } from 'react-i18next';

import { Page } from '@/components/Page';
import { Spinner } from '@/components/Spinner';
import { NotFoundScreen } from '@/screens/root/NotFoundScreen';

import { ShotEditor } from './ShotEditor';
import { useRouteShot } from './useRouteShot';

export const EditShotScreen = () => {
  const { t } = useTranslation();
  const { isLoaded, shot } = useRouteShot();

  if (isLoaded && !shot) return <NotFoundScreen />;
  return (
    <Page>
      {shot ? (
        <ShotEditor heading={t('shots.editor.editTitle')} initialShot={shot} />
      ) : (
        <Spinner />
      )}
    </Page>
  );
};
