import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { toHorizontalCoordinates } from '@/astronomy';
import { LensFrame } from '@/components/sky/drawing/LensFrame';
import type { StageLayout } from '@/components/sky/SkyStage';
import type { Attitude } from '@/helpers/sky/projection';
import type { SkyScene } from '@/helpers/sky/scene';
import {
  clampMapFocalLength,
  createRectilinearView,
  fitLensFocalLength,
  getInitialMapFocalLength,
  type LensCoverage,
  panDirection,
} from '@/helpers/sky/views';
import {
  setMapZoom,
  type SkyViewState,
  turnMapTo,
  useSkyViewStore,
} from '@/stores/sky-view.store';

import { SkyOverlay } from '../SkyOverlay';

interface SkyMapProps extends StageLayout {
  scene: SkyScene;
  lens: LensCoverage | null;
  getAttitude: (state: SkyViewState) => Attitude;
}

/** The drawn sky, turned by dragging and zoomed by pinching. */
export const SkyMap = ({
  viewport,
  clearArea,
  scene,
  lens,
  getAttitude,
}: SkyMapProps) => {
  const fittedFocalLengthPx = lens
    ? fitLensFocalLength(viewport, clearArea, lens)
    : getInitialMapFocalLength(viewport);
  const getView = (state: SkyViewState) =>
    createRectilinearView(
      getAttitude(state),
      viewport,
      clampMapFocalLength(fittedFocalLengthPx * state.mapZoom, viewport),
    );

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(4)
    .averageTouches(true)
    .runOnJS(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const state = useSkyViewStore.getState();
      // The midpoint of a pinch always moves, which must not stop the following.
      if (state.isMapFollowingSensors && numberOfPointers > 1) return;
      const { forward, focalLengthPx } = getView(state);
      turnMapTo(
        panDirection(
          toHorizontalCoordinates(forward),
          { x: changeX, y: changeY },
          focalLengthPx,
        ),
      );
    });
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      const { focalLengthPx } = getView(useSkyViewStore.getState());
      setMapZoom((focalLengthPx * scaleChange) / fittedFocalLengthPx);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} className="flex-1">
        <SkyOverlay
          scene={scene}
          frameStyle="map"
          clearArea={clearArea}
          getView={getView}
          // Arrows would clutter the composition.
          arrowTargets={lens ? [] : undefined}
          onArrowPress={(direction) =>
            turnMapTo(toHorizontalCoordinates(direction))
          }
          renderGuide={(view) => lens && <LensFrame view={view} lens={lens} />}
        />
      </View>
    </GestureDetector>
  );
};
