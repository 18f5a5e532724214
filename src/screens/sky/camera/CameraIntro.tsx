import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SkyDrawing } from '@/components/sky/drawing/SkyDrawing';
import { SkyPanel } from '@/components/sky/SkyPanel';
import { SkyStage, type StageLayout } from '@/components/sky/SkyStage';
import { projectScene } from '@/helpers/sky/frame';
import { createLevelAttitude } from '@/helpers/sky/projection';
import { getFacingDirection, selectSubject } from '@/helpers/sky/scene';
import {
  createRectilinearView,
  getInitialMapFocalLength,
} from '@/helpers/sky/views';
import { setSkyMode } from '@/stores/sky.store';
import type { Site } from '@/types/location';

import { useSkyScene } from '../useSkyScene';

interface CameraIntroProps {
  site: Site;
  onContinue: () => void;
}

/** Says why the camera is needed, before the system asks for it. */
export const CameraIntro = ({ site, onContinue }: CameraIntroProps) => {
  const { t } = useTranslation();
  const scene = useSkyScene(site);

  const renderSky = ({ viewport, clearArea }: StageLayout) => {
    const attitude = createLevelAttitude(
      getFacingDirection(selectSubject(scene)),
    );
    const view = {
      ...createRectilinearView(
        attitude,
        viewport,
        getInitialMapFocalLength(viewport),
      ),
      center: { x: viewport.width / 2, y: clearArea.y + clearArea.height / 2 },
    };
    return (
      <View aria-hidden>
        <SkyDrawing frame={projectScene(scene, view, 'map', clearArea)} />
      </View>
    );
  };

  return (
    <SkyStage renderSky={renderSky}>
      <SkyPanel title={t('sky.camera.introTitle')}>
        <AppText color="secondary">{t('sky.camera.introMessage')}</AppText>
        <View className="mt-2 flex-row gap-2.5">
          <Button
            variant="secondary"
            label={t('sky.camera.useMap')}
            onPress={() => setSkyMode('map')}
            className="shrink grow"
          />
          <Button
            label={t('sky.camera.continue')}
            onPress={onContinue}
            className="grow"
          />
        </View>
      </SkyPanel>
    </SkyStage>
  );
};
