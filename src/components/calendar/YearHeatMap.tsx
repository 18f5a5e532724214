import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Svg } from 'react-native-svg';

import {
  describeBestNight,
  formatNarrowDuration,
} from '@/helpers/calendar/night-text';
import { findBestNight } from '@/helpers/calendar/ranking';
import { type HeatMapNight, listYearMonths } from '@/helpers/calendar/year';
import { formatMonth, formatShortMonth } from '@/helpers/format';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { AppText } from '../AppText';
import { SvgLabel } from '../SvgLabel';
import { COLUMN_COUNT, HeatMapStrip } from './HeatMapStrip';

const AXIS_DAYS = [1, 5, 10, 15, 20, 25, 30];
const AXIS_HEIGHT = 16;
const STRIP_HEIGHT = 41;

interface YearHeatMapProps {
  year: number;
  /** The nights that are computed so far. */
  nights: HeatMapNight[];
  onSelectMonth: (month: string) => void;
}

export const YearHeatMap = ({
  year,
  nights,
  onSelectMonth,
}: YearHeatMapProps) => {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const maxCoreMs = Math.max(
    ...nights.map(({ coreVisibleMs }) => coreVisibleMs),
  );

  const renderMonth = (month: string) => {
    const monthNights = nights.filter(({ date }) => date.startsWith(month));
    const isPending = monthNights.length === 0;
    const bestNight = findBestNight(monthNights);
    const summary = isPending
      ? t('common.loading')
      : describeBestNight(bestNight);
    return (
      <Pressable
        key={month}
        role="button"
        aria-label={`${formatMonth(month)}, ${summary}`}
        onPress={() => onSelectMonth(month)}
        className="h-11 flex-row items-center active:opacity-70"
      >
        <AppText variant="captionStrong" color="secondary" className="w-9">
          {formatShortMonth(month)}
        </AppText>
        <View
          className={`flex-1 rounded-sm ${isPending ? 'bg-panel' : 'bg-page'}`}
          style={{ height: STRIP_HEIGHT }}
        >
          {size && (
            <HeatMapStrip
              nights={monthNights}
              maxCoreMs={maxCoreMs}
              width={size.width}
              height={STRIP_HEIGHT}
            />
          )}
        </View>
        <View className="w-10 items-end">
          {bestNight && (
            <AppText variant="captionStrong">{bestNight.score}</AppText>
          )}
          <AppText variant="caption" color="muted">
            {formatNarrowDuration(bestNight?.displayedCoreMs ?? 0)}
          </AppText>
        </View>
      </Pressable>
    );
  };

  return (
    <View>
      <View aria-hidden className="flex-row items-center pl-9">
        <View testID="heat-map-axis" className="flex-1" onLayout={onLayout}>
          {size && (
            <Svg width={size.width} height={AXIS_HEIGHT}>
              {AXIS_DAYS.map((day) => (
                <SvgLabel
                  key={day}
                  x={((day - 0.5) * size.width) / COLUMN_COUNT}
                  y={AXIS_HEIGHT - 4}
                >
                  {day}
                </SvgLabel>
              ))}
            </Svg>
          )}
        </View>
        <AppText variant="caption" color="muted" className="w-10 text-right">
          {t('calendar.year.bestColumn')}
        </AppText>
      </View>
      {listYearMonths(year).map(renderMonth)}
    </View>
  );
};
