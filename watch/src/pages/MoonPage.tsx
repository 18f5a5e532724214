import { useTranslation } from 'react-i18next';

import { computeMoonPhase } from '@/astronomy';
import { MoonGlyph } from '@/components/MoonGlyph';
import type { PlanCardProps } from '@/components/plan/props';
import { getDay } from '@/helpers/almanac';
import { formatPercent } from '@/helpers/format';
import { getLocalDate } from '@/helpers/timezone';

import { FittedText } from '../components/FittedText';
import { RoundPage } from '../components/RoundPage';

export const MoonPage = ({ site, instantMs }: PlanCardProps) => {
  const { t } = useTranslation();
  const phase = computeMoonPhase(instantMs);
  const { moonPhaseName } = getDay(
    site,
    getLocalDate(instantMs, site.timezone),
  );

  return (
    <RoundPage testID="moon-page">
      <MoonGlyph {...phase} lat={site.lat} size={80} />
      <FittedText variant="subheading" className="mt-2.5 max-w-[148px]">
        {t(`common.moonPhases.${moonPhaseName}`)}
      </FittedText>
      <FittedText variant="caption" color="muted" className="mt-0.5">
        {t('watch.moonLit', {
          illumination: formatPercent(phase.illuminatedFraction),
        })}
      </FittedText>
    </RoundPage>
  );
};
