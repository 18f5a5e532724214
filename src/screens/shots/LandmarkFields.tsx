import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Observer } from '@/astronomy';
import { TextField } from '@/components/TextField';
import { parseCoordinates } from '@/helpers/parsing';
import { getLengthUnit } from '@/helpers/shots/search-text';
import { usePreferences } from '@/hooks/usePreferences';
import { updateFinderForm } from '@/stores/shot-finder.store';

import { MapField } from '../shared/MapField';
import type { GetFieldProps } from './useTargetFields';

const MAP_HEIGHT = 180;
/** About 0.1 m, because 1 m is a disc's width at a distance of 110 m. */
const COORDINATE_DIGIT_COUNT = 6;

const pickCoordinates = ({ lat, lon }: Observer) =>
  updateFinderForm({
    coordinatesText: [lat, lon]
      .map((angleDeg) => angleDeg.toFixed(COORDINATE_DIGIT_COUNT))
      .join(', '),
  });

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
        height={MAP_HEIGHT}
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
