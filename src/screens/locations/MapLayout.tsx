import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Observer } from '@/astronomy';
import { PageScroll } from '@/components/PageScroll';
import { useActiveLocation } from '@/hooks/useActiveLocation';
import { usePageInsets } from '@/hooks/usePageInsets';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { MapField, useIsMapAvailable } from '../shared/MapField';

const MAP_HEIGHT = 220;
const SHORT_WINDOW_MAP_HEIGHT = 150;
const MAX_SIDE_MAP_HEIGHT = 700;
/** The page header and the padding below the content. */
const RESERVED_HEIGHT = 80;

const useMapHeight = (isBeside: boolean): number => {
  const { height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const { top, bottom } = usePageInsets();
  if (!isBeside) return isShort ? SHORT_WINDOW_MAP_HEIGHT : MAP_HEIGHT;
  return Math.min(height - top - bottom - RESERVED_HEIGHT, MAX_SIDE_MAP_HEIGHT);
};

interface MapLayoutProps {
  marker: Observer | null;
  onPick: (observer: Observer) => void;
  children: ReactNode;
}

/** Puts the map above the fields or, in a wide window, beside them. */
export const MapLayout = ({ marker, onPick, children }: MapLayoutProps) => {
  const activeLocation = useActiveLocation();
  const { isWide } = useWindowLayout();
  const isBeside = useIsMapAvailable() && isWide;
  const mapHeight = useMapHeight(isBeside);

  return (
    <PageScroll isFullWidth={isBeside}>
      <View className={isBeside ? 'flex-row gap-5' : 'gap-3.5'}>
        <View className={isBeside ? 'flex-1' : ''}>
          <MapField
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
