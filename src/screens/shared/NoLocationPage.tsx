import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PageScroll } from '@/components/PageScroll';

import { GpsDeniedBanner } from './GpsDeniedBanner';
import { NoLocationState } from './NoLocationState';
import { RedModeButton } from './RedModeButton';

interface NoLocationPageProps {
  title: string;
}

/** What Plan, Sky and Calendar show without an active location. */
export const NoLocationPage = ({ title }: NoLocationPageProps) => (
  <Page>
    <PageHeader title={title}>
      <RedModeButton />
    </PageHeader>
    <PageScroll>
      <GpsDeniedBanner />
      <NoLocationState />
    </PageScroll>
  </Page>
);
