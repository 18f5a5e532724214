import { useTranslation } from 'react-i18next';

import { toHorizontalCoordinates } from '@/astronomy';
import { IconButton } from '@/components/IconButton';
import { SkyStage } from '@/components/sky/SkyStage';
import { SkyToolbar } from '@/components/sky/SkyToolbar';
import { createLevelAttitude } from '@/helpers/sky/projection';
import { getFacingDirection, selectSubject } from '@/helpers/sky/scene';
import {
  getAlignedAttitude,
  setMapFollowingSensors,
  type SkyViewState,
  turnMapTo,
  useSkyViewStore,
} from '@/stores/sky-view.store';
import type { Site } from '@/types/location';

import { FindShotButton } from '../FindShotButton';
import { useSkyScene } from '../useSkyScene';
import { LensPanel } from './LensPanel';
import { SkyMap } from './SkyMap';
import { changeLens, useLens } from './useLens';

/** Without a lens frame, a low subject leaves most of the map to the sky. */
const MIN_INITIAL_ALTITUDE_DEG = 14;

interface MapModeProps {
  site: Site;
  hasSensors: boolean;
}

export const MapMode = ({ site, hasSensors }: MapModeProps) => {
  const { t } = useTranslation();
  const scene = useSkyScene(site);
  const { isLensFrameShown, coverage } = useLens();
  const isFollowingSensors = useSkyViewStore(
    (view) => view.isMapFollowingSensors,
  );

  const { azimuthDeg, altitudeDeg } = getFacingDirection(selectSubject(scene));
  const initialDirection = {
    azimuthDeg,
    altitudeDeg: Math.max(
      altitudeDeg,
      isLensFrameShown ? coverage.heightDeg / 4 : MIN_INITIAL_ALTITUDE_DEG,
    ),
  };
  const getAttitude = (state: SkyViewState) =>
    (state.isMapFollowingSensors ? getAlignedAttitude(state) : null) ??
    createLevelAttitude(state.mapDirection ?? initialDirection);

  const toggleFollowing = () => {
    const { forward } = getAttitude(useSkyViewStore.getState());
    if (isFollowingSensors) turnMapTo(toHorizontalCoordinates(forward));
    else setMapFollowingSensors(true);
  };

  return (
    <SkyStage
      renderSky={(layout) => (
        <SkyMap
          {...layout}
          scene={scene}
          lens={isLensFrameShown ? coverage : null}
          getAttitude={getAttitude}
        />
      )}
    >
      <SkyToolbar
        mainAction={<FindShotButton getAttitude={getAttitude} />}
        panel={isLensFrameShown && <LensPanel />}
      >
        <IconButton
          variant="translucent"
          icon="crop-free"
          label={t('sky.lens.toggle')}
          isChecked={isLensFrameShown}
          onPress={() => changeLens({ isLensFrameShown: !isLensFrameShown })}
        />
        {hasSensors && (
          <IconButton
            variant="translucent"
            icon="compass-outline"
            label={t('sky.followSensors')}
            isChecked={isFollowingSensors}
            onPress={toggleFollowing}
          />
        )}
      </SkyToolbar>
    </SkyStage>
  );
};
