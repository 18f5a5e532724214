import { useEffect, useState } from 'react';

import { navigateBack } from '@/actions/navigation';
import {
  addPlace,
  deletePlace,
  type PlaceValues,
  updatePlace,
} from '@/actions/places';
import type { Observer } from '@/astronomy';
import {
  createDefaultName,
  formatCoordinatesField,
} from '@/helpers/locations/place-fields';
import { useFormExit } from '@/hooks/useFormExit';
import { useServices } from '@/services';
import { placesStore } from '@/stores/places.store';
import type { Place } from '@/types/location';

import { useCancellableTask } from './useCancellableTask';
import { useCloseLocations } from './useCloseLocations';
import { useGpsRequest } from './useGpsRequest';
import { usePlaceFields } from './usePlaceFields';
import { usePlaceTimezone } from './usePlaceTimezone';

/** The state and actions of the place form. `place` is null for a new place. */
export const usePlaceForm = (place: Place | null) => {
  const services = useServices();
  const closeLocations = useCloseLocations();
  const [defaultName] = useState(
    () => place?.name ?? createDefaultName(placesStore.getData().places),
  );
  const fields = usePlaceFields(place, defaultName);
  const { name, coordinates, elevation } = fields;
  const observer = coordinates.result.ok ? coordinates.result.value : null;
  const gpsRequest = useGpsRequest(fields.applyGpsPosition);
  const { timezoneState, chooseTimezone, waitForTimezone } = usePlaceTimezone(
    observer,
    place,
  );
  const { discardSheetProps, exitForm } = useFormExit(
    fields.hasTextChanges ||
      timezoneState.timezone !== (place?.timezone ?? null),
  );
  const {
    isRunning: isSaving,
    runTask: runSave,
    cancelTask: cancelSave,
  } = useCancellableTask();
  // The buttons stay on screen during the exit transition.
  const [isClosing, setIsClosing] = useState(false);

  // A save that waits for the time zone holds the values from before this change.
  useEffect(
    () => cancelSave,
    [
      cancelSave,
      name.text,
      coordinates.text,
      elevation.text,
      discardSheetProps.isOpen,
    ],
  );

  const closeForm = (navigate: () => void) => {
    cancelSave();
    setIsClosing(true);
    exitForm(navigate);
  };
  const saveValues = (values: PlaceValues) => {
    if (place) {
      void updatePlace(services, place, values);
      closeForm(navigateBack);
    } else if (addPlace(services, values)) {
      closeForm(closeLocations);
    }
  };
  // A late GPS fix must not overwrite coordinates that were entered meanwhile.
  const setCoordinatesText = (text: string) => {
    gpsRequest.cancelRequest();
    coordinates.setText(text);
  };

  return {
    name,
    coordinates: { ...coordinates, setText: setCoordinatesText },
    elevation,
    defaultName,
    observer,
    accuracyM: fields.gpsPosition?.accuracyM ?? null,
    gpsRequest,
    timezoneState,
    isSaving,
    isClosing,
    discardSheetProps,
    pickCoordinates: (picked: Observer) =>
      setCoordinatesText(formatCoordinatesField(picked)),
    chooseTimezone: (timezone: string) => {
      cancelSave();
      chooseTimezone(timezone);
    },
    /** Does nothing while a field is invalid. */
    saveAndExit: ({ onMissingTimezone }: { onMissingTimezone: () => void }) => {
      if (!observer || !name.result.ok || !elevation.result.ok) return;
      const values = {
        ...observer,
        name: name.result.value,
        elevationM: elevation.result.value,
      };
      void runSave(waitForTimezone(), (timezone) =>
        timezone ? saveValues({ ...values, timezone }) : onMissingTimezone(),
      );
    },
    deleteAndExit: () => {
      if (place) deletePlace(services, place);
      closeForm(navigateBack);
    },
  };
};
