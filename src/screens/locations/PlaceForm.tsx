import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, type TextInput } from 'react-native';

import { navigateBack } from '@/actions/navigation';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { formatElevationUnit } from '@/helpers/format';
import { usePreferences } from '@/hooks/usePreferences';
import type { Place } from '@/types/location';

import { CoordinatesSection } from './CoordinatesSection';
import { MapLayout, useIsMapBeside } from './MapLayout';
import { TimezoneField } from './TimezoneField';
import { TimezoneList } from './TimezoneList';
import { usePlaceForm } from './usePlaceForm';

/** The iOS number pads have no minus, and an elevation can be negative. */
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface PlaceFormProps {
  /** Null adds a new place. */
  place: Place | null;
}

export const PlaceForm = ({ place }: PlaceFormProps) => {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const isMapBeside = useIsMapBeside();
  const form = usePlaceForm(place);
  const { name, coordinates, elevation, observer, timezoneState } = form;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isTimezoneSheetOpen, setIsTimezoneSheetOpen] = useState(false);
  const coordinatesRef = useRef<TextInput>(null);
  const nameRef = useRef<TextInput>(null);
  const elevationRef = useRef<TextInput>(null);

  const openTimezoneSheet = () => {
    Keyboard.dismiss();
    setIsTimezoneSheetOpen(true);
  };
  const selectTimezone = (timezone: string) => {
    form.chooseTimezone(timezone);
    setIsTimezoneSheetOpen(false);
  };
  const submitForm = () => {
    setIsSubmitted(true);
    if (!coordinates.result.ok) coordinatesRef.current?.focus();
    else if (!name.result.ok) nameRef.current?.focus();
    else if (!elevation.result.ok) elevationRef.current?.focus();
    else form.saveAndExit({ onMissingTimezone: openTimezoneSheet });
  };

  return (
    <Page>
      <PageHeader
        title={t(place ? 'locations.form.editTitle' : 'common.noLocation.add')}
        isFullWidth={isMapBeside}
        onBack={navigateBack}
      >
        {place && (
          <IconButton
            icon="trash-can-outline"
            label={t('locations.form.delete')}
            isDisabled={form.isClosing}
            onPress={form.deleteAndExit}
          />
        )}
        <Button
          label={t('common.save')}
          isBusy={form.isSaving}
          isDisabled={form.isClosing}
          onPress={submitForm}
          className="mx-2.5 my-1 min-w-20"
        />
      </PageHeader>
      <MapLayout marker={observer} onPick={form.pickCoordinates}>
        <CoordinatesSection
          field={coordinates}
          accuracyM={form.accuracyM}
          gpsRequest={form.gpsRequest}
          isSubmitted={isSubmitted}
          inputRef={coordinatesRef}
        />
        <TextField
          ref={nameRef}
          label={t('locations.form.name')}
          placeholder={form.defaultName}
          value={name.text}
          error={name.result.ok ? undefined : name.result.error}
          autoCapitalize="words"
          enterKeyHint="done"
          onChangeText={name.setText}
        />
        <TextField
          ref={elevationRef}
          label={t('locations.form.elevation')}
          placeholder={t('locations.form.optional')}
          unit={formatElevationUnit(units)}
          value={elevation.text}
          error={
            isSubmitted && !elevation.result.ok
              ? elevation.result.error
              : undefined
          }
          keyboardType={SIGNED_KEYBOARD_TYPE}
          enterKeyHint="done"
          onChangeText={elevation.setText}
        />
        {observer && (
          <TimezoneField state={timezoneState} onPress={openTimezoneSheet} />
        )}
      </MapLayout>
      <Sheet
        isOpen={isTimezoneSheetOpen}
        isScrollable={false}
        title={t('locations.timezone.choose')}
        onClose={() => setIsTimezoneSheetOpen(false)}
      >
        <TimezoneList
          selectedTimezone={timezoneState.timezone}
          onSelect={selectTimezone}
        />
      </Sheet>
      <ConfirmSheet {...form.discardSheetProps} />
    </Page>
  );
};
