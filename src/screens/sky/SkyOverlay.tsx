import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BODY_ICONS } from '@/components/sky/body-icons';
import { Crosshair } from '@/components/sky/drawing/Crosshair';
import { SkyDrawing } from '@/components/sky/drawing/SkyDrawing';
import { type ArrowTarget, EdgeArrows } from '@/components/sky/EdgeArrows';
import { describeBodies } from '@/helpers/sky/descriptions';
import { placeEdgeArrows } from '@/helpers/sky/edge-arrows';
import { type FrameStyle, projectScene } from '@/helpers/sky/frame';
import type { Rectangle, SkyView } from '@/helpers/sky/projection';
import type { SkyScene } from '@/helpers/sky/scene';
import type { Vector } from '@/helpers/vector';
import { type SkyViewState, useSkyViewStore } from '@/stores/sky-view.store';

interface SkyOverlayProps {
  scene: SkyScene;
  frameStyle: FrameStyle;
  clearArea: Rectangle;
  /** Returns null until the attitude is known. */
  getView: (state: SkyViewState) => SkyView | null;
  /** Replaces the arrows to the sun, the moon and the core. */
  arrowTargets?: ArrowTarget[];
  onArrowPress?: (direction: Vector) => void;
  /** Returns further SVG elements. */
  renderGuide: (view: SkyView) => ReactNode;
}

/** The drawing that each sensor sample and each step of a gesture renders. */
export const SkyOverlay = ({
  scene,
  frameStyle,
  clearArea,
  getView,
  arrowTargets,
  onArrowPress,
  renderGuide,
}: SkyOverlayProps) => {
  const { t } = useTranslation();
  const view = getView(useSkyViewStore());
  const { summary, bodyTargets } = useMemo(() => {
    const bodies = Object.values(scene.bodies);
    return {
      summary: t(`skyScene.summaries.${frameStyle}`, {
        bodies: describeBodies(bodies),
      }),
      bodyTargets: bodies.map(({ body, direction }) => ({
        name: t(`common.bodies.${body}`),
        direction,
        icon: BODY_ICONS[body],
        color: body,
      })),
    };
  }, [scene, frameStyle, t]);
  if (!view) return null;

  const arrows = placeEdgeArrows<ArrowTarget>(
    arrowTargets ?? bodyTargets,
    view,
    clearArea,
  );
  const frame = projectScene(scene, view, frameStyle, clearArea, [
    view.center,
    ...arrows,
  ]);

  return (
    <>
      <View accessible role="img" aria-label={summary} pointerEvents="none">
        <SkyDrawing frame={frame}>
          {renderGuide(view)}
          <Crosshair center={view.center} />
        </SkyDrawing>
      </View>
      <EdgeArrows arrows={arrows} onSelect={onArrowPress} />
    </>
  );
};
