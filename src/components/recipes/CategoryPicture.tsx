import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Svg } from 'react-native-svg';

import { PICTURE_HEIGHT, PICTURE_WIDTH } from '@/helpers/recipes/picture-paths';
import type { RecipeCategory } from '@/types/recipe';

import { Figure } from '../Figure';
import { MilkyWayDrawing } from './pictures/MilkyWayDrawing';
import { MoonDrawing } from './pictures/MoonDrawing';
import { SkylineDrawing } from './pictures/SkylineDrawing';
import { StarTrailsDrawing } from './pictures/StarTrailsDrawing';

const DRAWINGS = {
  milkyWay: MilkyWayDrawing,
  moon: MoonDrawing,
  starTrails: StarTrailsDrawing,
  nightScene: SkylineDrawing,
};

interface CategoryPictureProps {
  category: RecipeCategory;
  height: number;
}

export const CategoryPicture = memo(function CategoryPicture({
  category,
  height,
}: CategoryPictureProps) {
  const { t } = useTranslation();
  const Drawing = DRAWINGS[category];

  return (
    <Figure summary={t(`recipes.pictures.${category}`)} height={height}>
      {(size) => (
        <Svg
          {...size}
          viewBox={`0 0 ${PICTURE_WIDTH} ${PICTURE_HEIGHT}`}
          preserveAspectRatio="xMidYMid slice"
        >
          <Drawing />
        </Svg>
      )}
    </Figure>
  );
});
