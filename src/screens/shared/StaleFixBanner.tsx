import { useTranslation } from 'react-i18next';

import { locateDevice } from '@/actions/gps';
import { Banner } from '@/components/Banner';
import { MINUTE_MS } from '@/helpers/duration';
import { formatDuration } from '@/helpers/format';
import { useNowMs } from '@/hooks/useNowMs';
import { useServices } from '@/services';
import { useGpsStore } from '@/stores/gps.store';
import type { GpsFix } from '@/types/location';

/** Driving for this long can shift event times by about a minute. */
const MAX_FRESH_AGE_MS = 10 * MINUTE_MS;

interface StaleFixBannerProps {
  gpsFix: GpsFix;
}

/** Warns while an old fix stands in for one that is pending or has failed. */
export const StaleFixBanner = ({ gpsFix }: StaleFixBannerProps) => {
  const { t } = useTranslation();
  const services = useServices();
  const status = useGpsStore((gps) => gps.status);
  const ageMs = useNowMs() - Date.parse(gpsFix.at);
  if (status === 'located' || ageMs <= MAX_FRESH_AGE_MS) return null;

  const age = formatDuration(ageMs);
  if (status !== 'failed')
    return (
      <Banner
        icon="satellite-variant"
        message={t('common.gps.staleLocating', { age })}
      />
    );
  return (
    <Banner
      icon="crosshairs-question"
      message={t('common.gps.staleFailed', { age })}
      actions={[
        { label: t('common.retry'), onPress: () => locateDevice(services) },
      ]}
    />
  );
};
