import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dot } from '../Dot';
import { Legend } from './Legend';
import { ScoreRamp } from './ScoreRamp';

export const YearLegend = () => {
  const { t } = useTranslation();
  return (
    <Legend
      entries={[
        { label: t('calendar.legend.score'), symbol: <ScoreRamp /> },
        {
          label: t('calendar.legend.coreTime'),
          symbol: <View className="h-3 w-[3px] bg-accent" />,
        },
        {
          label: t('common.moonPhases.new'),
          symbol: <View className="size-2 rounded-full border border-moon" />,
        },
        { label: t('common.moonPhases.full'), symbol: <Dot color="moon" /> },
      ]}
    />
  );
};
