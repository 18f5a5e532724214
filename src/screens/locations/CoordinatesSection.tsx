import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import type { Observer } from '@/astronomy';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { formatCoordinates, joinFacts } from '@/helpers/format';
import { formatGpsAccuracy } from '@/helpers/locations/gps-accuracy';
import { usePreferences } from '@/hooks/usePreferences';

import type { useGpsRequest } from './useGpsRequest';
import type { Field } from './usePlaceFields';

interface CoordinatesSectionProps {
  field: Field<Observer>;
  /** Null unless the coordinates are a GPS fix of known accuracy. */
  accuracyM: number | null;
  gpsRequest: ReturnType<typeof useGpsRequest>;
  isSubmitted: boolean;
  inputRef: Ref<TextInput>;
}

/** The coordinates field, what was understood from it, and "Use GPS". */
export const CoordinatesSection = ({
  field: { text, result, setText },
  accuracyM,
  gpsRequest: { isLocating, failure, requestPosition },
  isSubmitted,
  inputRef,
}: CoordinatesSectionProps) => {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const [isFocused, setIsFocused] = useState(false);
  const isEmpty = text.trim() === '';
  // A pair is invalid for most of the time that it takes to type it.
  const isErrorShown = isSubmitted || (!isFocused && !isEmpty);

  const getMessage = (): string => {
    if (isEmpty) return t('locations.form.coordinatesHint');
    if (!result.ok) return result.error;
    return joinFacts(
      formatCoordinates(result.value),
      formatGpsAccuracy(accuracyM, units),
    );
  };
  const message = getMessage();

  return (
    <View className="gap-2.5">
      <TextField
        ref={inputRef}
        label={t('locations.form.coordinates')}
        placeholder={t('locations.form.coordinatesPlaceholder')}
        value={text}
        hint={message}
        error={!result.ok && isErrorShown ? message : undefined}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('locations.gps.use')}
        isBusy={isLocating}
        onPress={requestPosition}
      />
      {isLocating && (
        <Banner
          icon="satellite-variant"
          iconColor="muted"
          message={t('locations.gps.waiting')}
        />
      )}
      {failure && (
        <Banner icon="crosshairs-off" message={t(`locations.gps.${failure}`)} />
      )}
    </View>
  );
};
