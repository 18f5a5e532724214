import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useObservable } from '@/hooks/useObservable';
import { usePageInsets } from '@/hooks/usePageInsets';
import { TimeScrubber } from '@/screens/shared/TimeScrubber';
import { useServices } from '@/services';
import { skyStore } from '@/stores/sky.store';
import { useSkyViewStore } from '@/stores/sky-view.store';
import type { ActiveLocation } from '@/types/location';

import { CameraIntro } from './camera/CameraIntro';
import { CameraMode } from './camera/CameraMode';
import { CameraProblemBanner } from './camera/CameraProblemBanner';
import { useCameraAccess } from './camera/useCameraAccess';
import { DialMode } from './dial/DialMode';
import { MapMode } from './map/MapMode';
import { SkyHeader } from './SkyHeader';
import { useDeviceFix } from './useDeviceFix';
import {
  useAttitudeUpdates,
  useCompassAccuracy,
  useHasSensors,
} from './useSensors';

interface LocationSkyProps {
  location: ActiveLocation;
}

/** Reads neither the plan time nor the attitude, so their changes render only the parts that do. */
export const LocationSky = ({ location }: LocationSkyProps) => {
  const { top, right, bottom } = usePageInsets();
  const isForeground = useObservable(useServices().system.isForeground);
  const isActive = useIsFocused() && isForeground;
  const mode = skyStore.useData((sky) => sky.mode);
  const isMapFollowingSensors = useSkyViewStore(
    (view) => view.isMapFollowingSensors,
  );

  const deviceFix = useDeviceFix(isActive);
  const hasSensors = useHasSensors(isActive);
  const camera = useCameraAccess(isActive, hasSensors);
  const needsAttitude = {
    camera: camera.status !== 'undetermined',
    map: isMapFollowingSensors,
    dial: true,
  }[mode];
  const isSensing = isActive && hasSensors === true && needsAttitude;
  useAttitudeUpdates(isSensing, deviceFix ?? location);
  const compassAccuracy = useCompassAccuracy(isSensing);
  const [isAlignmentOpen, setIsAlignmentOpen] = useState(false);
  const isAligning =
    isAlignmentOpen && mode === 'camera' && camera.status === 'ready';

  const renderMode = () => {
    const modeProps = { site: location, hasSensors: hasSensors === true };
    if (mode === 'map') return <MapMode {...modeProps} />;
    if (mode === 'dial') return <DialMode {...modeProps} />;

    switch (camera.status) {
      case 'loading':
        return null;
      case 'undetermined':
        return (
          <CameraIntro site={location} onContinue={camera.requestAccess} />
        );
      case 'ready':
        return (
          <CameraMode
            location={location}
            deviceFix={deviceFix}
            isActive={isActive}
            isAligning={isAligning}
            onAligningChange={setIsAlignmentOpen}
            onCameraError={camera.reportFailure}
          />
        );
      default:
        return (
          <DialMode
            {...modeProps}
            notice={
              <CameraProblemBanner
                problem={camera.status}
                onGrant={camera.requestAccess}
                onRetry={camera.clearFailure}
              />
            }
          />
        );
    }
  };

  return (
    <View
      className="flex-1 overflow-hidden bg-page"
      style={{ paddingRight: right, paddingBottom: bottom }}
    >
      <View
        className="flex-1 gap-2 pb-2.5 pl-4"
        style={{
          marginRight: -right,
          paddingTop: top + 8,
          paddingRight: right + 16,
        }}
      >
        {!isAligning && (
          <SkyHeader
            location={location}
            deviceFix={deviceFix}
            compassAccuracy={compassAccuracy}
          />
        )}
        {renderMode()}
      </View>
      {!isAligning && <TimeScrubber site={location} />}
    </View>
  );
};
