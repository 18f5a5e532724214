import { Fragment } from 'react';

import type { StarBatch } from '@/helpers/sky/stars';
import { usePalette } from '@/theme/PaletteProvider';
import { getSkyPalette } from '@/theme/sky-palette';

import { Stroke } from './Stroke';

interface StarLayerProps {
  batches: StarBatch[];
}

export const StarLayer = ({ batches }: StarLayerProps) => {
  const { star, orangeStar } = getSkyPalette(usePalette());

  return batches.map(({ id, path, diameter, opacity, isOrange, hasHalo }) => {
    const color = isOrange ? orangeStar : star;
    return (
      <Fragment key={id}>
        {hasHalo && (
          <Stroke
            path={path}
            color={color}
            width={diameter * 2.1}
            opacity={opacity * 0.16}
          />
        )}
        <Stroke path={path} color={color} width={diameter} opacity={opacity} />
      </Fragment>
    );
  });
};
