import { useTranslation } from 'react-i18next';

import { openNewPlace } from '@/actions/navigation';
import { Banner } from '@/components/Banner';
import { useGpsStore } from '@/stores/gps.store';

/** Renders nothing unless location access was refused. */
export const GpsDeniedBanner = () => {
  const { t } = useTranslation();
  const isDenied = useGpsStore(
    ({ permission }) => permission === 'denied' || permission === 'blocked',
  );
  if (!isDenied) return null;

  return (
    <Banner
      icon="crosshairs-off"
      message={t('common.gps.denied')}
      actions={[
        { label: t('common.gps.enterCoordinates'), onPress: openNewPlace },
      ]}
    />
  );
};
