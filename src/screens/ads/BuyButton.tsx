import { useTranslation } from 'react-i18next';

import { buyAdRemoval } from '@/actions/purchase';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useProductPrice } from '@/hooks/useProductPrice';
import { useServices } from '@/services';
import { usePurchaseStore } from '@/stores/purchase.store';

/** Loads the store's price and offers the purchase at that price. */
export const BuyButton = () => {
  const { t } = useTranslation();
  const services = useServices();
  const { price, reloadPrice } = useProductPrice();
  const activeRequest = usePurchaseStore((state) => state.activeRequest);
  const isRetry = usePurchaseStore(
    ({ failure }) => failure === 'refused' || failure === 'timedOut',
  );
  const isPurchasing = activeRequest === 'purchase';

  if (price.status === 'failed') {
    return (
      <>
        <Banner
          icon="store-alert-outline"
          message={t('purchase.storeUnavailable')}
        />
        <Button label={t('common.retry')} onPress={reloadPrice} />
      </>
    );
  }

  const getLabel = () => {
    if (isPurchasing) return t('purchase.purchasing');
    if (price.status !== 'loaded') return t('purchase.loadingPrice');
    return t(isRetry ? 'purchase.retry' : 'purchase.buy', {
      price: price.text,
    });
  };

  return (
    <Button
      label={getLabel()}
      isBusy={isPurchasing || price.status === 'loading'}
      isDisabled={activeRequest === 'restore'}
      onPress={() => buyAdRemoval(services)}
    />
  );
};
