import {
  BODY_LABEL_HEIGHT,
  type SkyLabel,
  SMALL_LABEL_HEIGHT,
} from '@/helpers/sky/labels';
import { createLinePath } from '@/helpers/sky/svg-path';
import type { ColorToken } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';

import { SvgLabel } from '../../SvgLabel';
import { Stroke } from './Stroke';

/** From the middle of a line of text to its baseline. */
export const BASELINE_OFFSET = 4;

const TEXT_COLORS: Record<SkyLabel['kind'], ColorToken> = {
  marker: 'primary',
  star: 'secondary',
  sun: 'sun',
  moon: 'moon',
  core: 'core',
};

/** Stroked with round caps, one path draws the pills behind all `labels`. */
const createPillsPath = (labels: SkyLabel[]): string =>
  labels
    .map(({ x, y, width, height }) => {
      const reach = (width - height) / 2;
      return createLinePath({ x: x - reach, y }, { x: x + reach, y });
    })
    .join('');

interface LabelLayerProps {
  labels: SkyLabel[];
  /** 0 to 1. Small labels need less backing on a darker sky. */
  darkness: number;
}

export const LabelLayer = ({ labels, darkness }: LabelLayerProps) => {
  const palette = usePalette();
  return (
    <>
      <Stroke
        path={createPillsPath(
          labels.filter(({ kind }) => kind !== 'marker' && kind !== 'star'),
        )}
        color={palette.dark}
        width={SMALL_LABEL_HEIGHT}
        opacity={0.76 - 0.24 * darkness}
      />
      <Stroke
        path={createPillsPath(labels.filter(({ kind }) => kind === 'marker'))}
        color={palette.panel}
        width={BODY_LABEL_HEIGHT}
        opacity={0.85}
      />
      {labels.map(({ id, kind, text, x, y }) => (
        <SvgLabel
          key={id}
          x={x}
          y={y + BASELINE_OFFSET}
          color={TEXT_COLORS[kind]}
          fontSize={kind === 'marker' ? 12 : 11}
          isStrong={kind === 'marker'}
        >
          {text}
        </SvgLabel>
      ))}
    </>
  );
};
