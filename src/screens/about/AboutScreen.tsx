import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/actions/navigation';
import { AppIdentity } from '@/components/about/AppIdentity';
import { CreditsCard } from '@/components/about/CreditsCard';
import { LightDefinitionCard } from '@/components/about/LightDefinitionCard';
import { ScoreDefinitionCard } from '@/components/about/ScoreDefinitionCard';
import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { PageScroll } from '@/components/PageScroll';
import { useServices } from '@/services';

export const AboutScreen = () => {
  const { t } = useTranslation();
  const { appVersion } = useServices().system;

  return (
    <Page>
      <PageHeader title={t('about.title')} onBack={navigateBack} />
      <PageScroll>
        <AppIdentity version={appVersion} />
        <Card
          title={t('about.times.title')}
          icon={<Icon name="clock-outline" size={20} color="moon" />}
        >
          <BulletList
            items={t('about.times.points', { returnObjects: true })}
          />
        </Card>
        <LightDefinitionCard />
        <ScoreDefinitionCard />
        <Card
          title={t('about.privacy.title')}
          icon={<Icon name="shield-check-outline" size={20} color="accent" />}
        >
          <BulletList
            items={t('about.privacy.points', { returnObjects: true })}
          />
        </Card>
        <CreditsCard />
        <ListRow
          icon="license"
          title={t('about.licenses.title')}
          subtitle={t('about.licenses.subtitle')}
          onPress={() => router.navigate('/more/licenses')}
        />
      </PageScroll>
    </Page>
  );
};
