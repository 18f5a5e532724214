import type { ErrorBoundaryProps } from 'expo-router';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { PageScroll } from '@/components/PageScroll';
import { i18n } from '@/i18n';

import { RootProviders } from './RootProviders';

/** The root error boundary. It replaces `RootLayout` and its providers. */
export const CrashScreen = ({ error, retry }: ErrorBoundaryProps) => (
  <RootProviders>
    <Page>
      <PageScroll>
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
        >
          <Button label={i18n.t('common.retry')} onPress={retry} />
          <AppText
            selectable
            variant="caption"
            color="muted"
            className="text-center"
          >
            {error.message}
          </AppText>
        </EmptyState>
      </PageScroll>
    </Page>
  </RootProviders>
);
