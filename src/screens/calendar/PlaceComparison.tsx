import { useMemo, useState } from 'react';
import { SectionList, View } from 'react-native';

import { CompareControls } from '@/components/calendar/CompareControls';
import { CompareDates } from '@/components/calendar/CompareDates';
import { CompareRow } from '@/components/calendar/CompareRow';
import { CompareSummary } from '@/components/calendar/CompareSummary';
import { DetailColumn } from '@/components/calendar/DetailColumn';
import {
  type ComparePage,
  findBestPlaceNight,
  getWeekIndex,
  listPageDates,
  type PlaceNight,
} from '@/helpers/calendar/compare';
import { formatDateRange } from '@/helpers/calendar/night-text';
import type { Place, Site } from '@/types/location';

import { NightPanel } from './NightPanel';
import { useCurrentDates } from './useCurrentDates';
import { useNightSelection } from './useNightSelection';
import { usePlaceOutlooks } from './usePlaceOutlooks';

/** In screen heights. The default of 21 would render most of 200 rows. */
const RENDER_WINDOW_SIZE = 5;
/** A row has up to eight buttons, so the default of 10 would delay touch. */
const ROWS_PER_BATCH = 4;
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

const getDateAtPlace = (
  night: PlaceNight | null | undefined,
  place: Place,
): string | null => (night?.place === place ? night.date : null);

interface PlaceComparisonProps {
  places: Place[];
  /** Its current night is the first column. */
  activeSite: Site;
}

export const PlaceComparison = ({
  places,
  activeSite,
}: PlaceComparisonProps) => {
  const { nowMs, tonightDate } = useCurrentDates(activeSite);
  const [page, setPage] = useState<ComparePage>({
    filter: 'all',
    weekIndex: 0,
  });
  const { selection, selectNight, isPanelVisible, sheetProps } =
    useNightSelection<PlaceNight>();
  const { periodDates, outlooks, isComplete } = usePlaceOutlooks(
    places,
    tonightDate,
    page,
  );
  const pageDates = useMemo(
    () => listPageDates(tonightDate, page),
    [tonightDate, page],
  );

  // `selection` is stale after a change of period or an edit of its place.
  const selectedPlaceIndex = places.findIndex(
    ({ id }) => id === selection?.place.id,
  );
  const selectedNight = outlooks[selectedPlaceIndex]?.nights.find(
    ({ date }) => date === selection?.date,
  );
  const bestNight = isComplete ? findBestPlaceNight(outlooks, nowMs) : null;
  const panelNight = selectedNight ?? bestNight ?? outlooks[0]?.nights[0];

  const revealNight = (night: PlaceNight) => {
    setPage({ ...page, weekIndex: getWeekIndex(tonightDate, night.date) });
    selectNight(night);
  };

  return (
    <View className="flex-1 flex-row">
      <SectionList
        sections={[{ data: places }]}
        keyExtractor={({ id }) => id}
        windowSize={RENDER_WINDOW_SIZE}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        stickySectionHeadersEnabled
        style={{ flex: 1 }}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <CompareControls
            page={page}
            tonightDate={tonightDate}
            onChangePage={setPage}
          >
            <CompareSummary
              dateRange={formatDateRange(periodDates, tonightDate)}
              doneCount={outlooks.length}
              placeCount={places.length}
              bestNight={bestNight}
              onSelect={revealNight}
            />
          </CompareControls>
        }
        renderSectionHeader={() => <CompareDates dates={pageDates} />}
        renderItem={({ item: place, index }) => (
          <CompareRow
            placeName={place.name}
            nights={outlooks[index]?.nights}
            pageDates={pageDates}
            bestDate={getDateAtPlace(bestNight, place)}
            selectedDate={
              isPanelVisible ? getDateAtPlace(panelNight, place) : null
            }
            nowMs={nowMs}
            onSelect={selectNight}
          />
        )}
      />
      <DetailColumn>
        {panelNight && (
          <NightPanel
            site={panelNight.place}
            date={panelNight.date}
            placeId={panelNight.place.id}
            {...sheetProps}
          />
        )}
      </DetailColumn>
    </View>
  );
};
