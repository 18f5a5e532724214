import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { navigateBack } from '@/actions/navigation';
import { BenefitList } from '@/components/ads/BenefitList';
import { DuskIllustration } from '@/components/ads/DuskIllustration';
import { OfferLayout } from '@/components/ads/OfferLayout';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { settingsStore } from '@/stores/settings.store';

import { PurchaseControls } from './PurchaseControls';

const ILLUSTRATION_HEIGHT_FRACTION = 0.28;

export const RemoveAdsScreen = () => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const adsRemoved = settingsStore.useData((settings) => settings.adsRemoved);
  const headline = adsRemoved ? 'owned' : 'offer';

  const controls = adsRemoved ? (
    <View className="gap-2.5 pb-2.5">
      <Banner
        icon="check-decagram"
        iconColor="accent"
        message={t('purchase.owned.receipt')}
      />
      <Button
        variant="secondary"
        label={t('purchase.owned.done')}
        onPress={navigateBack}
      />
    </View>
  ) : (
    <PurchaseControls />
  );

  return (
    <Page>
      <PageHeader title={t('purchase.title')} onBack={navigateBack} />
      <OfferLayout controls={controls}>
        {!isShort && (
          <DuskIllustration
            height={Math.round(height * ILLUSTRATION_HEIGHT_FRACTION)}
          />
        )}
        <View className="gap-1">
          <AppText role="heading" variant="title">
            {t(`purchase.${headline}.title`)}
          </AppText>
          <AppText color="secondary">
            {t(`purchase.${headline}.message`)}
          </AppText>
        </View>
        <BenefitList />
      </OfferLayout>
    </Page>
  );
};
