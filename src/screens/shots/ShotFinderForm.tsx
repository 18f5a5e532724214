import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { openLocations } from '@/actions/navigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PageScroll } from '@/components/PageScroll';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import { SelectField } from '@/components/SelectField';
import { BodyChoice } from '@/components/shots/BodyChoice';
import { SearchOptions } from '@/components/shots/SearchOptions';
import { TargetStats } from '@/components/shots/TargetStats';
import { formatGroundDistance } from '@/helpers/format';
import { parseTarget } from '@/helpers/shots/finder-form';
import { toShotSite } from '@/helpers/shots/saved-shots';
import { createShotSearch } from '@/helpers/shots/search';
import { computeBearingErrorDeg } from '@/helpers/shots/sightline';
import { usePreferences } from '@/hooks/usePreferences';
import { StaleFixBanner } from '@/screens/shared/StaleFixBanner';
import { useServices } from '@/services';
import {
  updateFinderForm,
  useShotFinderStore,
} from '@/stores/shot-finder.store';
import type { ActiveLocation } from '@/types/location';
import type { ShotSearch } from '@/types/shot-search';

import { DirectionFields } from './DirectionFields';
import { LandmarkFields } from './LandmarkFields';
import { useTargetFields } from './useTargetFields';

const TARGET_KINDS = ['landmark', 'direction'] as const;

interface ShotFinderFormProps {
  location: ActiveLocation;
  onSubmit: (search: ShotSearch) => void;
}

export const ShotFinderForm = ({ location, onSubmit }: ShotFinderFormProps) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { units } = usePreferences();
  const form = useShotFinderStore((finder) => finder.form);
  const { target, errors } = parseTarget(form, location, units);
  const { getFieldProps, revealErrors } = useTargetFields(form, errors);
  const gpsAccuracyM = location.gpsFix?.accuracyM ?? 0;
  const bearingErrorDeg = target?.landmark
    ? computeBearingErrorDeg(target.landmark, gpsAccuracyM)
    : 0;

  const submitForm = () => {
    if (!target) {
      revealErrors();
      return;
    }
    Keyboard.dismiss();
    const site = toShotSite(location);
    onSubmit(createShotSearch(form, target, site, clock.getValue()));
  };

  return (
    <>
      <PageScroll>
        <SelectField
          icon="camera-marker-outline"
          label={t('shots.finder.camera')}
          value={location.name}
          onPress={openLocations}
        />
        {location.gpsFix && <StaleFixBanner gpsFix={location.gpsFix} />}
        {bearingErrorDeg > form.toleranceDeg && (
          <Banner
            icon="crosshairs-question"
            message={t('shots.finder.impreciseGps', {
              accuracy: formatGroundDistance(gpsAccuracyM, units),
            })}
          />
        )}
        <BodyChoice
          value={form.body}
          onChange={(body) => updateFinderForm({ body })}
        />
        <SegmentedChoice
          options={TARGET_KINDS.map((value) => ({
            value,
            label: t(`shots.finder.targetKinds.${value}`),
          }))}
          value={form.targetKind}
          onChange={(targetKind) => updateFinderForm({ targetKind })}
        />
        {form.targetKind === 'landmark' ? (
          <LandmarkFields camera={location} getFieldProps={getFieldProps} />
        ) : (
          <DirectionFields getFieldProps={getFieldProps} />
        )}
        {target?.landmark && <TargetStats target={target} units={units} />}
        <SearchOptions form={form} onChange={updateFinderForm} />
      </PageScroll>
      <View className="border-t border-outline px-4 py-2.5">
        <Button
          icon="magnify"
          label={t('shots.finder.submit')}
          onPress={submitForm}
        />
      </View>
    </>
  );
};
