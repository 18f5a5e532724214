import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Observer } from '@/astronomy';
import { PageScroll } from '@/components/PageScroll';
import { useActiveLocation } from '@/hooks/useActiveLocation';
import { usePageInsets } from '@/hooks/usePageInsets';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MapField, useIsMapAvailable } from '@/screens/shared/MapField';

const MIN_MAP_HEIGHT = 150;
/** The page header and the padding below the content. */
const PAGE_CHROME_HEIGHT = 84;
const FIELDS_HEIGHT = 460;

export const useIsMapBeside = (): boolean => {
  const { isWide, isLandscape } = useWindowLayout();
  return useIsMapAvailable() && isWide && isLandscape;
};

/** The map takes the height that the rest of the page leaves. */
const useMapHeight = (isBeside: boolean): number => {
  const { height } = useWindowDimensions();
  const { top, bottom } = usePageInsets();
  const contentHeight = height - top - bottom - PAGE_CHROME_HEIGHT;
  return isBeside
    ? contentHeight
    : Math.max(contentHeight - FIELDS_HEIGHT, MIN_MAP_HEIGHT);
};

interface MapLayoutProps {
  marker: Observer | null;
  onPick: (observer: Observer) => void;
  children: ReactNode;
}

/** Puts the map above the fields or, in a wide landscape window, beside them. */
export const MapLayout = ({ marker, onPick, children }: MapLayoutProps) => {
  const activeLocation = useActiveLocation();
  const isBeside = useIsMapBeside();
  const mapHeight = useMapHeight(isBeside);

  return (
    <PageScroll isFullWidth={isBeside}>
      <View className={isBeside ? 'flex-row gap-5' : 'gap-3.5'}>
        <View className={isBeside ? 'flex-1' : ''}>
          <MapField
            keyPrefix="locations.map"
            marker={marker}
            initialCenter={activeLocation}
            height={mapHeight}
            onPick={onPick}
          />
        </View>
        <View className={isBeside ? 'w-[360px] gap-3.5' : 'gap-3.5'}>
          {children}
        </View>
      </View>
    </PageScroll>
  );
};
