import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Observer } from '@/astronomy';
import { TextField } from '@/components/TextField';
import { formatCoordinatesField } from '@/helpers/locations/place-fields';
import { parseCoordinates } from '@/helpers/parsing';
import { getLengthUnit } from '@/helpers/shots/search-text';
import { usePreferences } from '@/hooks/usePreferences';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { updateFinderForm } from '@/stores/shot-finder.store';

import { MapField } from '../shared/MapField';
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
        {...getFieldProps('heightText')}
        label={t('shots.finder.height')}
        unit={getLengthUnit(units)}
        hint={t('shots.finder.heightHint')}
      />
    </>
  );
};
