import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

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
          <Button
            label={t('common.notFound.action')}
            onPress={() => router.replace('/')}
          />
        </EmptyState>
      </PageScroll>
    </Page>
  );
};
