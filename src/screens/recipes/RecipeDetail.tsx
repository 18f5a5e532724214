import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openExposureCalculator } from '@/actions/calculators';
import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { GlossaryTermSheet } from '@/components/glossary/GlossaryTermSheet';
import { Icon } from '@/components/Icon';
import { PageHeader } from '@/components/PageHeader';
import { PageScroll } from '@/components/PageScroll';
import { RecipeSettingsCard } from '@/components/recipes/RecipeSettingsCard';
import { SectionHeader } from '@/components/SectionHeader';
import type { GlossaryTermId } from '@/content/glossary';
import type { Recipe } from '@/types/recipe';

interface RecipeDetailProps {
  recipe: Recipe;
  onBack?: () => void;
}

export const RecipeDetail = ({ recipe, onBack }: RecipeDetailProps) => {
  const { t } = useTranslation();
  const [termId, setTermId] = useState<GlossaryTermId | null>(null);

  return (
    <>
      <PageHeader title={recipe.title} onBack={onBack} />
      <PageScroll>
        <RecipeSettingsCard recipe={recipe} />
        <Button
          icon="camera-iris"
          label={t('recipes.openInCalculator')}
          onPress={() => openExposureCalculator(recipe)}
        />
        <Card
          title={t('recipes.focus')}
          icon={
            <Icon name="image-filter-center-focus" size={20} color="accent" />
          }
        >
          <AppText color="secondary">{recipe.focus}</AppText>
        </Card>
        <Card
          title={t('recipes.notes')}
          icon={<Icon name="lightbulb-on-outline" size={20} color="sun" />}
        >
          <BulletList items={recipe.notes.split('\n')} />
        </Card>
        <SectionHeader title={t('recipes.terms')} />
        <GlossaryLinks termIds={recipe.termIds} onSelect={setTermId} />
      </PageScroll>
      <GlossaryTermSheet termId={termId} onClose={() => setTermId(null)} />
    </>
  );
};
