import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '@/actions/navigation';
import { BenefitList } from '@/components/ads/BenefitList';
import { OfferLayout } from '@/components/ads/OfferLayout';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { settingsStore } from '@/stores/settings.store';

import { PurchaseControls } from './PurchaseControls';

export const RemoveAdsScreen = () => {
  const { t } = useTranslation();
  const adsRemoved = settingsStore.useData((settings) => settings.adsRemoved);
  const headlineKey = adsRemoved ? 'owned' : 'offer';

  return (
    <Page>
      <PageHeader title={t('purchase.title')} onBack={navigateBack} />
      <OfferLayout controls={!adsRemoved && <PurchaseControls />}>
        <View className="gap-1">
          <View className="flex-row items-center gap-2">
            <AppText role="heading" variant="title" className="flex-1">
              {t(`purchase.${headlineKey}.title`)}
            </AppText>
            {adsRemoved && (
              <Badge label={t('purchase.owned.badge')} dotColor="accent" />
            )}
          </View>
          <AppText color="secondary">
            {t(`purchase.${headlineKey}.message`)}
          </AppText>
        </View>
        <BenefitList />
      </OfferLayout>
    </Page>
  );
};
