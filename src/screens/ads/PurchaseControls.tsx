import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { restorePurchase } from '@/actions/purchase';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/services';
import { usePurchaseStore } from '@/stores/purchase.store';

import { BuyButton } from './BuyButton';
import { PurchaseNotice } from './PurchaseNotice';

export const PurchaseControls = () => {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useObservable(services.isOnline);
  const activeRequest = usePurchaseStore((state) => state.activeRequest);
  const isPaymentPending = usePurchaseStore((state) => state.isPaymentPending);

  return (
    <View className="gap-2.5">
      <PurchaseNotice />
      {!isOnline && (
        <AppText color="muted" className="text-center">
          {t('purchase.offlineHint')}
        </AppText>
      )}
      {isOnline && !isPaymentPending ? (
        <BuyButton />
      ) : (
        <Button
          variant="secondary"
          icon={isPaymentPending ? undefined : 'wifi-off'}
          label={t(isPaymentPending ? 'purchase.pending' : 'purchase.offline')}
          isDisabled
          onPress={() => {}}
        />
      )}
      <Button
        variant="link"
        label={t('purchase.restore')}
        isBusy={activeRequest === 'restore'}
        isDisabled={activeRequest === 'purchase'}
        onPress={() => restorePurchase(services)}
      />
    </View>
  );
};
