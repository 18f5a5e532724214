import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';

import { scenario } from '../scenario';
import { PERMISSION_OPTIONS } from './DeviceSection';
import { ScenarioChoice } from './ScenarioChoice';

const STEPS_DEG = [-15, -1, 1, 15];

interface AngleStepperProps {
  title: string;
  field:
    'phoneAzimuthDeg' | 'phoneAltitudeDeg' | 'phoneRollDeg' | 'compassErrorDeg';
}

const AngleStepper = ({ title, field }: AngleStepperProps) => {
  const angleDeg = useStore(scenario, (state) => state[field]);
  return (
    <View className="gap-1.5">
      <AppText variant="label">{`${title}: ${angleDeg}°`}</AppText>
      <View className="flex-row gap-2">
        {STEPS_DEG.map((stepDeg) => (
          <Chip
            key={stepDeg}
            label={`${stepDeg > 0 ? '+' : ''}${stepDeg}°`}
            isStretched
            onPress={() => scenario.setState({ [field]: angleDeg + stepDeg })}
          />
        ))}
      </View>
    </View>
  );
};

export const SkySection = () => (
  <>
    <ScenarioChoice
      title="Camera permission"
      field="cameraPermission"
      options={PERMISSION_OPTIONS}
    />
    <ScenarioChoice
      title="Camera"
      field="isCameraWorking"
      options={{ Working: true, Failing: false }}
    />
    <ScenarioChoice
      title="Motion sensors"
      field="hasMotionSensors"
      options={{ Present: true, Missing: false }}
    />
    <ScenarioChoice
      title="Heading accuracy"
      field="isHeadingAccurate"
      options={{ Good: true, Poor: false }}
    />
    <AngleStepper title="Phone azimuth" field="phoneAzimuthDeg" />
    <AngleStepper title="Phone altitude" field="phoneAltitudeDeg" />
    <AngleStepper title="Phone roll" field="phoneRollDeg" />
    <AngleStepper title="Compass error" field="compassErrorDeg" />
  </>
);
