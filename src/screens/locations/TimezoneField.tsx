import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SelectField } from '@/components/SelectField';
import { formatTime } from '@/helpers/format';
import { formatTimezone } from '@/helpers/locations/timezone-search';
import { useNowMs } from '@/hooks/useNowMs';
import { usePreferences } from '@/hooks/usePreferences';

import type { TimezoneState } from './usePlaceTimezone';

interface TimezoneFieldProps {
  state: TimezoneState;
  onPress: () => void;
}

export const TimezoneField = ({
  state: { status, timezone },
  onPress,
}: TimezoneFieldProps) => {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { clockFormat } = usePreferences();

  return (
    <View className="gap-1.5">
      <SelectField
        label={t('locations.timezone.label')}
        value={
          status === 'resolved'
            ? formatTimezone(timezone, nowMs)
            : t(`locations.timezone.placeholders.${status}`)
        }
        onPress={onPress}
      />
      {status === 'resolved' && (
        <AppText variant="caption" color="muted" className="ml-1">
          {t('locations.timezone.localTime', {
            time: formatTime(nowMs, { timezone, clockFormat }),
          })}
        </AppText>
      )}
      {status === 'failed' && (
        <AppText role="alert" variant="caption" color="error" className="ml-1">
          {t('locations.timezone.failed')}
        </AppText>
      )}
    </View>
  );
};
