import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import {
  clearStorageProblem,
  type StorageProblem,
} from '@/stores/storage-problems.store';

interface StorageProblemBannerProps {
  problem: StorageProblem;
}

export const StorageProblemBanner = ({
  problem: { storeName, kind, retry, onDismiss },
}: StorageProblemBannerProps) => {
  const { t } = useTranslation();
  const createAction = (label: string, callback?: () => Promise<unknown>) => ({
    label,
    onPress: () => {
      clearStorageProblem(storeName, kind);
      void callback?.();
    },
  });

  return (
    <Banner
      icon="database-alert-outline"
      iconColor="error"
      message={t(`common.storage.${kind}`, {
        name: t(`common.storage.names.${storeName}`),
      })}
      actions={[
        createAction(t('common.retry'), retry),
        createAction(t('common.dismiss'), onDismiss),
      ]}
    />
  );
};
