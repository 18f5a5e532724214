import { projectArc, type ProjectedArc } from './arc-projection';
import {
  type ProjectedGlow,
  projectMilkyWay,
  projectTwilightGlow,
} from './glows';
import { type ProjectedHorizon, projectHorizon } from './horizon-projection';
import { layOutLabels, type SkyLabel } from './labels';
import { computeSunwardFraction, type Lighting } from './lighting';
import {
  computeMoonAppearance,
  type Marker,
  type MoonAppearance,
  projectMarker,
} from './markers';
import type { Point, Rectangle, SkyView } from './projection';
import { listBodiesByPriority, type SkyScene } from './scene';
import { projectNamedStars, projectStars, type StarBatch } from './stars';

/** Over the camera image the band shows where it is, day or night, and hides nothing. */
const CAMERA_MILKY_WAY_OPACITY = 0.6;

/**
 * A `preview` shows only the subject's arc and names nothing. An `alignment`
 * leaves out whatever could be mistaken for the real target or could hide it.
 */
export type FrameStyle = 'preview' | 'map' | 'camera' | 'alignment';

/** Everything that one drawing of the sky needs, in screen coordinates. */
export interface SkyFrame {
  style: FrameStyle;
  view: SkyView;
  lighting: Lighting;
  /** 1 when facing the sun's azimuth, 0 when facing away from it. */
  sunwardFraction: number;
  horizon: ProjectedHorizon;
  glows: ProjectedGlow[];
  starBatches: StarBatch[];
  arcs: ProjectedArc[];
  markers: Marker[];
  moon: MoonAppearance;
  labels: SkyLabel[];
}

export const projectGlows = (
  scene: SkyScene,
  view: SkyView,
  style: FrameStyle,
) => {
  if (style === 'alignment') return [];
  if (style === 'camera')
    return projectMilkyWay(scene, view, CAMERA_MILKY_WAY_OPACITY);
  return [
    ...projectMilkyWay(scene, view, scene.lighting.milkyWayOpacity),
    ...projectTwilightGlow(scene, view),
  ];
};

/**
 * Projects the directions that `scene` holds, and runs no ephemeris. Labels
 * stay within `labelArea` and clear of `reservedPoints`.
 */
export const projectScene = (
  scene: SkyScene,
  view: SkyView,
  style: FrameStyle,
  labelArea: Rectangle = { x: 0, y: 0, width: view.width, height: view.height },
  reservedPoints: Point[] = [],
): SkyFrame => {
  const isPreview = style === 'preview';
  const isAlignment = style === 'alignment';
  const bodies = isAlignment ? [] : listBodiesByPriority(scene);
  const arcs = (isPreview ? bodies.slice(0, 1) : bodies).map((body) =>
    projectArc(body, view),
  );
  const markers = Object.values(scene.bodies)
    .filter(({ isUp }) => isUp || !isPreview)
    .flatMap((body) => projectMarker(body, view));
  const stars = isPreview || isAlignment ? [] : projectNamedStars(scene, view);
  const horizon = projectHorizon(view);
  const { compassLabels } = horizon;

  return {
    style,
    view,
    lighting: scene.lighting,
    sunwardFraction: computeSunwardFraction(
      scene.bodies.sun.azimuthDeg,
      view.forward,
    ),
    horizon,
    glows: projectGlows(scene, view, style),
    starBatches: isAlignment ? [] : projectStars(scene, view),
    arcs,
    markers,
    moon: computeMoonAppearance(scene, view),
    labels: layOutLabels(
      { markers, arcs, stars, compassLabels, reservedPoints },
      labelArea,
      !isPreview,
    ),
  };
};
