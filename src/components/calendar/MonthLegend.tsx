import { useTranslation } from 'react-i18next';

import { MAX_SCORE_PARTS } from '@/astronomy';

import { AppText } from '../AppText';
import { MoonGlyph } from '../MoonGlyph';
import { Legend } from './Legend';
import { MoonRing } from './MoonRing';
import { ScoreRamp } from './ScoreRamp';

export const MonthLegend = () => {
  const { t } = useTranslation();
  return (
    <Legend
      entries={[
        { label: t('calendar.legend.score'), symbol: <ScoreRamp /> },
        {
          label: t('calendar.legend.noCore'),
          symbol: (
            <AppText
              variant="caption"
              color="muted"
              className="rounded bg-raised px-1"
            >
              {MAX_SCORE_PARTS.moon}
            </AppText>
          ),
        },
        {
          label: t('calendar.legend.newOrFullMoon'),
          symbol: (
            <MoonRing isVisible>
              <MoonGlyph illuminatedFraction={1} isWaxing lat={0} size={10} />
            </MoonRing>
          ),
        },
      ]}
    />
  );
};
