import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { restorePurchaseWithToast } from '@/actions/purchase';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Spinner } from '@/components/Spinner';
import { useServices } from '@/services';
import { usePurchaseStore } from '@/stores/purchase.store';
import { settingsStore } from '@/stores/settings.store';

/** The purchase section of the Settings screen. */
export const PurchaseSettings = () => {
  const { t } = useTranslation();
  const services = useServices();
  const adsRemoved = settingsStore.useData((settings) => settings.adsRemoved);
  const isRestoring = usePurchaseStore(
    (state) => state.activeRequest === 'restore',
  );

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('purchase.settings.title')} />
      <ListRow
        icon="restore"
        title={t('purchase.restore')}
        subtitle={t(
          adsRemoved ? 'purchase.settings.owned' : 'purchase.settings.hint',
        )}
        trailingIcon={null}
        action={
          isRestoring && (
            <View className="px-2.5">
              <Spinner />
            </View>
          )
        }
        onPress={() => restorePurchaseWithToast(services)}
      />
    </View>
  );
};
