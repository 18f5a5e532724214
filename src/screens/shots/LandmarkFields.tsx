import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Observer } from '@/astronomy';
import { TextField } from '@/components/TextField';
import { formatElevationUnit } from '@/helpers/format';
import { formatCoordinatesField } from '@/helpers/locations/place-fields';
import { parseCoordinates } from '@/helpers/parsing';
import { usePreferences } from '@/hooks/usePreferences';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MapField } from '@/screens/shared/MapField';
import {
  updateFinderForm,
  useShotFinderStore,
} from '@/stores/shot-finder.store';

import type { GetFieldProps } from './useTargetFields';

const MAP_HEIGHT = 180;
/** Leaves room to scroll the form, because a drag on the map pans the map. */
const SHORT_WINDOW_MAP_HEIGHT = 130;

const pickCoordinates = (coordinates: Observer) =>
  updateFinderForm({ coordinatesText: formatCoordinatesField(coordinates) });

interface LandmarkFieldsProps {
  camera: Observer;
  getFieldProps: GetFieldProps;
}

export const LandmarkFields = ({
  camera,
  getFieldProps,
}: LandmarkFieldsProps) => {
  const { t } = useTranslation();
  const { units } = usePreferences();
  // A change of the units setting must not rescale a height that was typed before.
  const heightUnits = useShotFinderStore(({ form }) =>
    form.heightText === '' ? units : form.heightUnits,
  );
  const heightProps = getFieldProps('heightText');
  const { isShort } = useWindowLayout();
  const coordinatesProps = getFieldProps('coordinatesText');
  const coordinatesText = coordinatesProps.value;
  const marker = useMemo(() => {
    const coordinates = parseCoordinates(coordinatesText);
    return coordinates.ok ? coordinates.value : null;
  }, [coordinatesText]);

  return (
    <>
      <MapField
        keyPrefix="shots.map"
        marker={marker}
        initialCenter={camera}
        height={isShort ? SHORT_WINDOW_MAP_HEIGHT : MAP_HEIGHT}
        onPick={pickCoordinates}
      />
      <TextField
        {...coordinatesProps}
        label={t('shots.finder.coordinates')}
        placeholder={t('shots.finder.coordinatesPlaceholder')}
      />
      <TextField
        {...heightProps}
        label={t('shots.finder.height')}
        unit={formatElevationUnit(heightUnits)}
        hint={t('shots.finder.heightHint')}
        onChangeText={(text) => {
          updateFinderForm({ heightUnits });
          heightProps.onChangeText(text);
        }}
      />
    </>
  );
};
