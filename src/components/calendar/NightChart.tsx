import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import type { Body } from '@/astronomy';
import type { Timeline } from '@/helpers/timeline';
import { usePalette } from '@/theme/PaletteProvider';
import type { ClockFormat } from '@/types/settings';

import { Figure } from '../Figure';
import { AltitudeChart } from '../timeline/AltitudeChart';
import { Legend } from './Legend';

const CHART_HEIGHT = 112;
const SYMBOL_WIDTH = 18;
const BODIES: Body[] = ['sun', 'moon', 'core'];

interface NightChartProps {
  timeline: Timeline;
  clockFormat: ClockFormat;
}

export const NightChart = ({ timeline, clockFormat }: NightChartProps) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const curveEntries = BODIES.map((body) => ({
    label: t(`common.bodies.${body}`),
    symbol: (
      <Svg width={SYMBOL_WIDTH} height={4}>
        <Line
          x2={SYMBOL_WIDTH}
          y1={2}
          y2={2}
          stroke={palette[body]}
          strokeWidth={body === 'core' ? 3 : 1.5}
          strokeDasharray={body === 'moon' ? '4 3' : undefined}
        />
      </Svg>
    ),
  }));

  return (
    <View className="gap-1.5">
      <Figure summary={t('calendar.night.chartSummary')} height={CHART_HEIGHT}>
        {(size) => (
          <AltitudeChart
            timeline={timeline}
            clockFormat={clockFormat}
            {...size}
          />
        )}
      </Figure>
      <Legend
        entries={[
          ...curveEntries,
          {
            label: t('calendar.night.coreVisible'),
            symbol: <View className="h-2 w-4 bg-accent" />,
          },
        ]}
      />
    </View>
  );
};
