import { useMemo, useState } from 'react';

import { SkyStage } from '@/components/sky/SkyStage';
import { listSightingTargets } from '@/helpers/sky/alignment';
import { useNowMs } from '@/hooks/useNowMs';
import type { NamedSite, Site } from '@/types/location';

import { useSkyScene } from '../useSkyScene';
import { AlignmentActions } from './AlignmentActions';
import { AlignmentInstructions } from './AlignmentInstructions';
import { AugmentedView } from './AugmentedView';
import { CameraToolbar } from './CameraToolbar';

interface CameraModeProps {
  location: NamedSite;
  deviceFix: Site | null;
  /** The camera runs only while this is true. */
  isActive: boolean;
  /** Shows the sky here and now instead of the planned one. */
  isAligning: boolean;
  onAligningChange: (isAligning: boolean) => void;
  onCameraError: () => void;
}

export const CameraMode = ({
  location,
  deviceFix,
  isActive,
  isAligning,
  onAligningChange,
  onCameraError,
}: CameraModeProps) => {
  const nowMs = useNowMs();
  const site = isAligning && deviceFix ? deviceFix : location;
  const scene = useSkyScene(site, isAligning ? nowMs : undefined);
  const targets = useMemo(
    () => (isAligning ? listSightingTargets(site, nowMs) : []),
    [isAligning, site, nowMs],
  );
  const [targetName, setTargetName] = useState<string | null>(null);
  const targetIndex = Math.max(
    targets.findIndex(({ name }) => name === targetName),
    0,
  );
  const target = targets[targetIndex];
  const nextTarget = targets[targetIndex + 1] ?? targets[0];

  return (
    <SkyStage
      renderSky={(layout) =>
        isActive && (
          <AugmentedView
            {...layout}
            scene={scene}
            target={target}
            onCameraError={onCameraError}
          />
        )
      }
      topControls={
        isAligning && (
          <AlignmentInstructions
            target={target}
            isSunUp={scene.bodies.sun.isUp}
            assumedPlaceName={deviceFix ? null : location.name}
          />
        )
      }
    >
      {isAligning ? (
        <AlignmentActions
          target={target}
          nextTargetName={nextTarget === target ? undefined : nextTarget?.name}
          onTargetChange={setTargetName}
          onClose={() => onAligningChange(false)}
        />
      ) : (
        <CameraToolbar onAlign={() => onAligningChange(true)} />
      )}
    </SkyStage>
  );
};
