import { useMemo, useState } from 'react';

import {
  formatCoordinatesField,
  formatElevationField,
  parseCoordinatesField,
  parseElevationField,
  parseNameField,
} from '@/helpers/locations/place-fields';
import type { ParseResult } from '@/helpers/parsing';
import { usePreferences } from '@/hooks/usePreferences';
import type { DevicePosition } from '@/services/location';
import type { Place } from '@/types/location';

export interface Field<Value> {
  text: string;
  result: ParseResult<Value>;
  setText: (text: string) => void;
}

/** Holds the text of each field and parses it. `place` is null for a new place. */
export const usePlaceFields = (place: Place | null, defaultName: string) => {
  const { units } = usePreferences();
  const storedName = place?.name ?? '';
  const storedCoordinatesText = place ? formatCoordinatesField(place) : '';

  const [nameText, setNameText] = useState(storedName);
  const [coordinatesText, setCoordinatesText] = useState(storedCoordinatesText);
  const [typedElevation, setTypedElevation] = useState<string | null>(null);
  // The source of the coordinates, until they are changed in another way.
  const [gpsPosition, setGpsPosition] = useState<DevicePosition | null>(null);

  const prefilledElevationM =
    gpsPosition?.elevationM ?? place?.elevationM ?? null;
  const prefilledElevation = formatElevationField(prefilledElevationM, units);
  const elevationText = typedElevation ?? prefilledElevation;
  const coordinatesResult = useMemo(
    () => parseCoordinatesField(coordinatesText, place),
    [coordinatesText, place],
  );

  return {
    name: {
      text: nameText,
      result: parseNameField(nameText, defaultName),
      setText: setNameText,
    },
    coordinates: {
      text: coordinatesText,
      result: coordinatesResult,
      setText: (text: string) => {
        setCoordinatesText(text);
        setGpsPosition(null);
      },
    },
    elevation: {
      text: elevationText,
      result: parseElevationField(elevationText, prefilledElevationM, units),
      setText: setTypedElevation,
    },
    gpsPosition,
    applyGpsPosition: (position: DevicePosition) => {
      setCoordinatesText(formatCoordinatesField(position));
      setGpsPosition(position);
    },
    hasTextChanges:
      nameText !== storedName ||
      coordinatesText !== storedCoordinatesText ||
      elevationText !== prefilledElevation,
  };
};
