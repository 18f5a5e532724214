import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { StepperPanel } from '@/components/sky/StepperPanel';
import { formatAngle, joinFacts } from '@/helpers/format';
import { getAdjacentFocalLengths } from '@/helpers/sky/lens';

import { LensForm } from './LensForm';
import { changeLens, useLens } from './useLens';

const formatCoverageAngle = (angleDeg: number): string =>
  formatAngle(angleDeg, angleDeg < 10 ? 1 : 0);

export const LensPanel = memo(function LensPanel() {
  const { t } = useTranslation();
  const { focalLengthMm, isPortrait, profile, coverage } = useLens();
  const [isEditing, setIsEditing] = useState(false);
  const { widerMm, longerMm } = getAdjacentFocalLengths(focalLengthMm);
  const angles = [coverage.widthDeg, coverage.heightDeg]
    .map(formatCoverageAngle)
    .join('\u00a0×\u00a0');
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <StepperPanel
        title={t('sky.lens.value', { focalLengthMm })}
        caption={joinFacts(angles, profile?.name ?? t('sky.lens.fullFrame'))}
        decrease={{ label: t('sky.lens.wider'), value: widerMm }}
        increase={{ label: t('sky.lens.longer'), value: longerMm }}
        onChange={(value) => changeLens({ focalLengthMm: value })}
        editAction={{
          label: t('sky.lens.edit'),
          onPress: () => setIsEditing(true),
        }}
      >
        <IconButton
          icon="crop-portrait"
          label={t('sky.lens.portrait')}
          isChecked={isPortrait}
          onPress={() => changeLens({ isPortrait: !isPortrait })}
        />
      </StepperPanel>
      <Sheet
        isOpen={isEditing}
        title={t('sky.lens.toggle')}
        onClose={closeSheet}
      >
        <LensForm onDone={closeSheet} />
      </Sheet>
    </>
  );
});
