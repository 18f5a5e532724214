import { useTranslation } from 'react-i18next';

import type { Body } from '@/astronomy';
import type { TimeFormat } from '@/helpers/format';
import { describeBodies } from '@/helpers/sky/descriptions';
import { projectScene } from '@/helpers/sky/frame';
import {
  createSkyScene,
  getFacingDirection,
  selectSubject,
} from '@/helpers/sky/scene';
import { createPreviewView } from '@/helpers/sky/views';
import type { Site } from '@/types/location';

import { Figure } from '../Figure';
import { SkyDrawing } from './drawing/SkyDrawing';

interface SkyPreviewProps {
  site: Site;
  instantMs: number;
  timeFormat: TimeFormat;
  height: number;
  /** The body to face; by default the one that matters at `instantMs`. */
  body?: Body;
}

/** The sky at `instantMs`, with one body's arc and a compass axis. */
export const SkyPreview = ({
  site,
  instantMs,
  timeFormat,
  height,
  body,
}: SkyPreviewProps) => {
  const { t } = useTranslation();
  const scene = {
    ...createSkyScene(site, instantMs, timeFormat),
    subjectBody: body,
  };
  const subject = selectSubject(scene);

  return (
    <Figure
      summary={t('skyScene.summaries.preview', {
        bodies: describeBodies([subject]),
      })}
      height={height}
    >
      {(size) => (
        <SkyDrawing
          frame={projectScene(
            scene,
            createPreviewView(getFacingDirection(subject), size),
            'preview',
          )}
        />
      )}
    </Figure>
  );
};
