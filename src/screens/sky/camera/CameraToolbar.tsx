import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { SkyToolbar } from '@/components/sky/SkyToolbar';
import { StepperPanel } from '@/components/sky/StepperPanel';
import { formatAngle } from '@/helpers/format';
import { setCameraFieldOfView, skyStore } from '@/stores/sky.store';
import { getAlignedAttitude } from '@/stores/sky-view.store';
import { CAMERA_FIELD_OF_VIEW_DEG } from '@/types/sky';

import { FindShotButton } from '../FindShotButton';

const FieldOfViewPanel = () => {
  const { t } = useTranslation();
  const angleDeg = skyStore.useData((sky) => sky.cameraFieldOfViewDeg);
  const { min, assumed, max } = CAMERA_FIELD_OF_VIEW_DEG;

  return (
    <StepperPanel
      title={t('sky.fieldOfView.value', { angle: formatAngle(angleDeg, 0) })}
      caption={t('sky.fieldOfView.hint')}
      decrease={{
        label: t('sky.fieldOfView.decrease'),
        value: angleDeg > min ? angleDeg - 1 : undefined,
      }}
      increase={{
        label: t('sky.fieldOfView.increase'),
        value: angleDeg < max ? angleDeg + 1 : undefined,
      }}
      onChange={setCameraFieldOfView}
    >
      <IconButton
        icon="restore"
        label={t('sky.fieldOfView.reset')}
        isDisabled={angleDeg === assumed}
        onPress={() => setCameraFieldOfView(assumed)}
      />
    </StepperPanel>
  );
};

interface CameraToolbarProps {
  onAlign: () => void;
}

export const CameraToolbar = ({ onAlign }: CameraToolbarProps) => {
  const { t } = useTranslation();
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <SkyToolbar
      mainAction={<FindShotButton getAttitude={getAlignedAttitude} />}
      panel={isAdjusting && <FieldOfViewPanel />}
    >
      <IconButton
        variant="translucent"
        icon="angle-acute"
        label={t('sky.fieldOfView.toggle')}
        isChecked={isAdjusting}
        onPress={() => setIsAdjusting(!isAdjusting)}
      />
      <IconButton
        variant="translucent"
        icon="crosshairs-gps"
        label={t('sky.alignment.start')}
        onPress={onAlign}
      />
    </SkyToolbar>
  );
};
