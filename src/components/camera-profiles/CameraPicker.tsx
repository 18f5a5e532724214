import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';

import { formatSensorSize } from '@/calculators/format';
import { describeProfile } from '@/calculators/profile-form';
import {
  findSensorFormat,
  getSensorFormatName,
} from '@/calculators/sensor-formats';
import { joinFacts } from '@/helpers/format';
import type { SensorSize } from '@/photography';
import type { CameraProfile } from '@/types/camera-profile';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { SelectField } from '../SelectField';
import { Sheet } from '../Sheet';
import { SensorFormatField } from './SensorFormatField';

interface CameraPickerProps {
  profiles: CameraProfile[];
  /** Absent if the sensor values are manual. */
  selectedProfile?: CameraProfile;
  /** Null while the size in the form is invalid. */
  sensor: SensorSize | null;
  onSelectProfile: (profile: CameraProfile) => void;
  onSelectSensor: (sensor: SensorSize) => void;
  onAddProfile: () => void;
}

export const CameraPicker = memo(function CameraPicker({
  profiles,
  selectedProfile,
  sensor,
  onSelectProfile,
  onSelectSensor,
  onAddProfile,
}: CameraPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isAddRequested = useRef(false);

  const format = findSensorFormat(sensor);
  const manualDescription = joinFacts(
    format ? getSensorFormatName(format) : t('cameraProfiles.picker.manual'),
    sensor && formatSensorSize(sensor),
  );

  return (
    <>
      <SelectField
        icon="camera"
        label={t('cameraProfiles.picker.label')}
        value={selectedProfile?.name ?? manualDescription}
        onPress={() => {
          Keyboard.dismiss();
          isAddRequested.current = false;
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen}
        isScrollable={false}
        title={t('cameraProfiles.picker.label')}
        onClose={() => setIsOpen(false)}
        onHidden={() => isAddRequested.current && onAddProfile()}
      >
        <FlatList
          data={profiles}
          alwaysBounceVertical={false}
          renderItem={({ item: profile }) => (
            <ListRow
              icon="camera"
              title={profile.name}
              subtitle={describeProfile(profile)}
              isSelected={profile === selectedProfile}
              trailingIcon={profile === selectedProfile ? 'check' : null}
              onPress={() => {
                setIsOpen(false);
                onSelectProfile(profile);
              }}
            />
          )}
          ListEmptyComponent={
            <AppText color="muted">{t('cameraProfiles.picker.empty')}</AppText>
          }
          ListFooterComponent={
            <View className="pb-1.5 pt-4">
              <SensorFormatField
                sensor={selectedProfile ? null : sensor}
                onSelect={(size) => {
                  setIsOpen(false);
                  onSelectSensor(size);
                }}
              />
            </View>
          }
        />
        <Button
          icon="plus"
          label={t('cameraProfiles.add')}
          onPress={() => {
            isAddRequested.current = true;
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
});
