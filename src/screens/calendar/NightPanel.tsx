import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { activatePlace } from '@/actions/active-location';
import { openPlanAt } from '@/actions/navigation';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { NightDetail } from '@/components/calendar/NightDetail';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Sheet } from '@/components/Sheet';
import { getNight } from '@/helpers/almanac';
import { findPlanInstantMs } from '@/helpers/calendar/plan-instant';
import { formatCompactDate } from '@/helpers/format';
import { useTimeFormat } from '@/hooks/usePreferences';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { NamedSite } from '@/types/location';

import { useCurrentDates } from './useCurrentDates';

interface NightPanelProps {
  site: NamedSite;
  date: string;
  /** The saved place that "Plan this night" activates, if `site` is not the active one. */
  placeId?: string;
  isSheetOpen: boolean;
  onCloseSheet: () => void;
}

/** A night's detail: a column in a wide window, and otherwise a sheet. */
export const NightPanel = ({
  site,
  date,
  placeId,
  isSheetOpen,
  onCloseSheet,
}: NightPanelProps) => {
  const { t } = useTranslation();
  const { isWide, isShort, isNarrow } = useWindowLayout();
  const { todayDate } = useCurrentDates(site);
  const timeFormat = useTimeFormat(site.timezone);
  const isPlanRequested = useRef(false);

  const planNight = () => {
    if (placeId !== undefined) activatePlace(placeId);
    openPlanAt(findPlanInstantMs(site, date));
  };
  // iOS must not leave a screen while its sheet is still closing.
  const requestPlan = () => {
    isPlanRequested.current = true;
    onCloseSheet();
  };
  const handleSheetHidden = () => {
    if (isPlanRequested.current) planNight();
    isPlanRequested.current = false;
  };

  const isCompact = isShort || isNarrow;
  const dateText = formatCompactDate(date, todayDate);
  const title = isCompact
    ? dateText
    : t('calendar.night.title', { date: dateText });
  const scoreBadge = <ScoreBadge night={getNight(site, date)} />;
  const content = (
    <>
      {/* The margin moves inside, because the chart's edge labels overhang. */}
      <ScrollView
        alwaysBounceVertical={false}
        className="-mx-4 grow-0"
        contentContainerClassName="px-4"
      >
        <NightDetail
          site={site}
          date={date}
          timeFormat={timeFormat}
          isCompact={isCompact}
        />
      </ScrollView>
      <Button
        label={t('calendar.night.plan')}
        onPress={isWide ? planNight : requestPlan}
      />
    </>
  );

  if (isWide) {
    return (
      <View className="my-2 shrink gap-2.5 rounded-xl bg-panel px-4 py-3">
        <View className="flex-row items-center gap-2">
          <AppText role="heading" variant="heading" className="flex-1">
            {title}
          </AppText>
          {scoreBadge}
        </View>
        {content}
      </View>
    );
  }
  return (
    <Sheet
      isOpen={isSheetOpen}
      title={title}
      accessory={scoreBadge}
      isScrollable={false}
      onClose={onCloseSheet}
      onHidden={handleSheetHidden}
    >
      {content}
    </Sheet>
  );
};
