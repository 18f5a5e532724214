import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeMoonPhase } from '@/astronomy';
import { getDay } from '@/helpers/almanac';
import { formatPercent } from '@/helpers/format';
import { getLocalDate } from '@/helpers/timezone';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { MoonGlyph } from '../MoonGlyph';
import { BodyRows } from './BodyRows';
import type { PlanCardProps } from './props';

const SUN_ICON = <Icon name="white-balance-sunny" size={20} color="sun" />;

/** The sun card and the moon card, side by side where they fit. */
export const BodyCards = (cardProps: PlanCardProps) => {
  const { site, instantMs } = cardProps;
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const { illuminatedFraction, isWaxing } = computeMoonPhase(instantMs);
  const { moonPhaseName } = getDay(
    site,
    getLocalDate(instantMs, site.timezone),
  );
  // Whole percents, so that a scrubber step rarely redraws the glyph.
  const roundedFraction = Math.round(illuminatedFraction * 100) / 100;
  const cardClass = isNarrow ? '' : 'flex-1';

  return (
    <View className={`gap-2.5 ${isNarrow ? '' : 'flex-row'}`}>
      <Card
        testID="sun-card"
        title={t('common.bodies.sun')}
        icon={SUN_ICON}
        className={cardClass}
      >
        <BodyRows body="sun" {...cardProps} />
      </Card>
      <Card
        testID="moon-card"
        title={t('common.bodies.moon')}
        icon={
          <MoonGlyph
            illuminatedFraction={roundedFraction}
            isWaxing={isWaxing}
            lat={site.lat}
            size={20}
          />
        }
        accessory={
          <AppText color="muted" isTabular>
            {formatPercent(roundedFraction)}
          </AppText>
        }
        className={cardClass}
      >
        <AppText color="secondary">
          {t(`common.moonPhases.${moonPhaseName}`)}
        </AppText>
        <BodyRows body="moon" {...cardProps} />
      </Card>
    </View>
  );
};
