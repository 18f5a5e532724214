import { useTranslation } from 'react-i18next';

import { returnToPlan } from '@/actions/navigation';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { PageScroll } from '@/components/PageScroll';

export const NotFoundScreen = () => {
  const { t } = useTranslation();
  return (
    <Page>
      <PageScroll>
        <EmptyState
          icon="compass-off-outline"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        >
          <Button label={t('common.notFound.action')} onPress={returnToPlan} />
        </EmptyState>
      </PageScroll>
    </Page>
  );
};
