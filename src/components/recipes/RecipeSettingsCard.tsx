import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDecimal } from '@/helpers/format';
import { formatAperture, formatShutter } from '@/helpers/format/exposure';
import { formatQuantity } from '@/helpers/format/quantity';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { computeExposureValue } from '@/photography';
import type { Recipe } from '@/types/recipe';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ValueRow } from '../ValueRow';
import { CategoryPicture } from './CategoryPicture';

interface RecipeSettingsCardProps {
  recipe: Recipe;
}

export const RecipeSettingsCard = ({ recipe }: RecipeSettingsCardProps) => {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const readouts = [
    { label: t('recipes.iso'), value: String(recipe.iso) },
    { label: t('recipes.aperture'), value: formatAperture(recipe.aperture) },
    { label: t('recipes.shutter'), value: formatShutter(recipe.shutterS) },
  ];

  return (
    <View className="overflow-hidden rounded-xl border border-outline bg-dark">
      <CategoryPicture category={recipe.category} height={isShort ? 84 : 190} />
      <View className="absolute left-2.5 top-2.5">
        <Badge
          isTranslucent
          label={t(`recipes.categories.${recipe.category}`)}
        />
      </View>
      <View className="flex-row flex-wrap justify-around gap-x-3 px-3.5 pb-3 pt-2">
        {readouts.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${value}`}
            className="items-center gap-0.5"
          >
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText variant="title">{value}</AppText>
          </View>
        ))}
      </View>
      <View className="gap-1 border-t border-outline bg-page p-3.5">
        <ValueRow
          label={t('recipes.whiteBalance')}
          value={t('recipes.kelvin', { value: recipe.whiteBalanceK })}
        />
        <ValueRow
          label={t('recipes.focalLength')}
          value={formatQuantity(recipe.focalLengthMm, 'mm')}
        />
        <ValueRow
          label={t('recipes.exposureValue')}
          value={t('recipes.ev', {
            value: formatDecimal(computeExposureValue(recipe), 1),
          })}
        />
      </View>
    </View>
  );
};
