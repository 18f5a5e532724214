import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openShot } from '@/actions/shot-navigation';
import { Page } from '@/components/Page';
import { createId } from '@/helpers/id';
import { NotFoundScreen } from '@/screens/root/NotFoundScreen';
import { useServices } from '@/services';
import { useShotDraftStore } from '@/stores/shot-draft.store';

import { ShotEditor } from './ShotEditor';

export const NewShotScreen = () => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const draft = useShotDraftStore((state) => state.draft);
  // One id for the screen, so that a repeated save adds no second shot.
  const [id] = useState(() => createId(clock.getValue()));

  if (!draft) return <NotFoundScreen />;
  return (
    <Page>
      <ShotEditor
        heading={t('shots.editor.newTitle')}
        initialShot={{ ...draft, id }}
        toastAction={{
          label: t('shots.editor.view'),
          onPress: () => openShot(id),
        }}
      />
    </Page>
  );
};
