import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { toHorizontalCoordinates, toHorizonVector } from '@/astronomy';
import { BODY_ICONS } from '@/components/sky/body-icons';
import { TargetRing } from '@/components/sky/drawing/TargetRing';
import type { ArrowTarget } from '@/components/sky/EdgeArrows';
import type { StageLayout } from '@/components/sky/SkyStage';
import type { SightingTarget } from '@/helpers/sky/alignment';
import { unprojectOffset } from '@/helpers/sky/projection';
import type { SkyScene } from '@/helpers/sky/scene';
import { createCameraView } from '@/helpers/sky/views';
import { useServices } from '@/services';
import { settingsStore } from '@/stores/settings.store';
import { skyStore } from '@/stores/sky.store';
import {
  alignCameraTo,
  getAlignedAttitude,
  type SkyViewState,
  useSkyViewStore,
} from '@/stores/sky-view.store';

import { SkyOverlay } from '../SkyOverlay';

const toArrowTarget = (target: SightingTarget): ArrowTarget => ({
  name: target.name,
  direction: toHorizonVector(target),
  icon: target.kind === 'star' ? 'star-four-points' : BODY_ICONS[target.kind],
  color: 'accent',
});

interface AugmentedViewProps extends StageLayout {
  scene: SkyScene;
  /** Set during an alignment. */
  target: SightingTarget | undefined;
  onCameraError: () => void;
}

/** The camera image with the sky drawn over it. */
export const AugmentedView = ({
  viewport,
  clearArea,
  scene,
  target,
  onCameraError,
}: AugmentedViewProps) => {
  const { Preview } = useServices().camera;
  const isRedMode = settingsStore.useData((settings) => settings.isRedMode);
  const fieldOfViewDeg = skyStore.useData((sky) => sky.cameraFieldOfViewDeg);

  const getView = (state: SkyViewState) => {
    const attitude = getAlignedAttitude(state);
    return attitude && createCameraView(attitude, viewport, fieldOfViewDeg);
  };

  const overlayDrag = Gesture.Pan()
    .withTestId('overlay-drag')
    .enabled(target?.kind === 'sun')
    .minDistance(2)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      const view = getView(useSkyViewStore.getState());
      if (!view) return;
      const forward = unprojectOffset({ x: -changeX, y: -changeY }, view);
      alignCameraTo(toHorizontalCoordinates(forward));
    });

  return (
    <>
      <Preview onError={onCameraError} />
      {isRedMode && <View className="absolute inset-0 bg-panel opacity-80" />}
      <GestureDetector gesture={overlayDrag}>
        <View collapsable={false} className="flex-1">
          <SkyOverlay
            scene={scene}
            frameStyle={target ? 'alignment' : 'camera'}
            clearArea={clearArea}
            getView={getView}
            arrowTargets={target && [toArrowTarget(target)]}
            renderGuide={(view) =>
              target?.kind === 'star' && (
                <TargetRing view={view} target={target} />
              )
            }
          />
        </View>
      </GestureDetector>
    </>
  );
};
