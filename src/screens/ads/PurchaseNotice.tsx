import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import {
  clearFailure,
  selectNotice,
  usePurchaseStore,
} from '@/stores/purchase.store';

const ICON_PROPS = {
  pending: { icon: 'clock-outline', iconColor: 'warning' },
  cancelled: { icon: 'information-outline', iconColor: 'muted' },
  refused: { icon: 'alert-circle-outline', iconColor: 'error' },
  timedOut: { icon: 'clock-alert-outline', iconColor: 'warning' },
  nothingToRestore: { icon: 'information-outline', iconColor: 'muted' },
  restoreFailed: { icon: 'alert-circle-outline', iconColor: 'error' },
  restoreOffline: { icon: 'wifi-off', iconColor: 'muted' },
} as const;

/** Explains a pending payment, or the latest failure until its screen closes. */
export const PurchaseNotice = () => {
  const { t } = useTranslation();
  const notice = usePurchaseStore(selectNotice);

  useEffect(() => clearFailure, []);

  if (!notice) return null;
  return (
    <Banner {...ICON_PROPS[notice]} message={t(`purchase.notices.${notice}`)} />
  );
};
