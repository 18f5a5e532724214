import { useTranslation } from 'react-i18next';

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
}

/** The sky at `instantMs`, facing the body that matters then. */
export const SkyPreview = ({
  site,
  instantMs,
  timeFormat,
  height,
}: SkyPreviewProps) => {
  const { t } = useTranslation();
  const scene = createSkyScene(site, instantMs, timeFormat);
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
