import type { CompassLabel } from '@/helpers/sky/horizon-projection';

import { SvgLabel } from '../../SvgLabel';
import { BASELINE_OFFSET } from './LabelLayer';

interface CompassLabelsProps {
  labels: CompassLabel[];
}

export const CompassLabels = ({ labels }: CompassLabelsProps) =>
  labels.map(({ text, x, y, isCompassPoint }) => (
    <SvgLabel
      key={text}
      x={x}
      y={y + BASELINE_OFFSET}
      color={isCompassPoint ? 'primary' : 'muted'}
      isStrong={isCompassPoint}
    >
      {text}
    </SvgLabel>
  ));
