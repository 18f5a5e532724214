// The parts of the dial mode that each sensor sample renders.
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { DialDrawing } from '@/components/sky/drawing/DialDrawing';
import { formatBearing } from '@/helpers/format';
import { computeHeadingDeg } from '@/helpers/sky/attitude';
import { projectDial } from '@/helpers/sky/dial';
import type { SkyScene } from '@/helpers/sky/scene';
import { getAlignedAttitude, useSkyViewStore } from '@/stores/sky-view.store';

/** Returns null if `isNorthUp`, and without sensors. */
const useHeadingDeg = (isNorthUp: boolean): number | null =>
  useSkyViewStore((state) => {
    const attitude = isNorthUp ? null : getAlignedAttitude(state);
    return attitude && computeHeadingDeg(attitude);
  });

interface HeadingReadoutProps {
  isNorthUp: boolean;
}

export const HeadingReadout = ({ isNorthUp }: HeadingReadoutProps) => {
  const { t } = useTranslation();
  const headingDeg = useHeadingDeg(isNorthUp);
  return (
    <AppText variant="heading" isTabular>
      {headingDeg === null
        ? t('sky.dial.northUp')
        : t('sky.dial.facing', { bearing: formatBearing(headingDeg) })}
    </AppText>
  );
};

interface RotatingDialProps extends HeadingReadoutProps {
  scene: SkyScene;
  diameter: number;
}

export const RotatingDial = ({
  scene,
  diameter,
  isNorthUp,
}: RotatingDialProps) => {
  const headingDeg = useHeadingDeg(isNorthUp) ?? 0;
  return <DialDrawing frame={projectDial(scene, diameter, headingDeg)} />;
};
