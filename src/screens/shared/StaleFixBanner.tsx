import { useTranslation } from 'react-i18next';

import { locateDevice } from '@/actions/gps';
import { Banner } from '@/components/Banner';
import { MINUTE_MS } from '@/helpers/duration';
import { formatDuration } from '@/helpers/format';
import { useFixRenewal } from '@/hooks/useFixRenewal';
import { useNowMs } from '@/hooks/useNowMs';
import { useServices } from '@/services';
import { useGpsStore } from '@/stores/gps.store';
import type { GpsFix } from '@/types/location';

/** Driving for this long can shift event times by about a minute. */
const MAX_FRESH_AGE_MS = 10 * MINUTE_MS;

const FAILURE_MESSAGE_KEYS = {
  noPosition: 'common.gps.staleFailed',
  noTimezone: 'common.gps.staleNoTimezone',
} as const;

interface StaleFixBannerProps {
  gpsFix: GpsFix;
}

/** Renews `gpsFix`, and warns if it is old because renewal is pending or has failed. */
export const StaleFixBanner = ({ gpsFix }: StaleFixBannerProps) => {
  const { t } = useTranslation();
  const services = useServices();
  const failure = useGpsStore((gps) => gps.failure);
  const ageMs = useNowMs() - Date.parse(gpsFix.at);
  useFixRenewal(ageMs);
  if (ageMs <= MAX_FRESH_AGE_MS) return null;

  const age = formatDuration(ageMs);
  if (!failure)
    return (
      <Banner
        icon="satellite-variant"
        message={t('common.gps.staleLocating', { age })}
      />
    );
  return (
    <Banner
      icon="crosshairs-question"
      message={t(FAILURE_MESSAGE_KEYS[failure], { age })}
      actions={[
        { label: t('common.retry'), onPress: () => locateDevice(services) },
      ]}
    />
  );
};
