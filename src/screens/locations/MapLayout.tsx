import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Observer } from '@/astronomy';
import { PageScroll } from '@/components/PageScroll';
import { useActiveLocation } from '@/hooks/useActiveLocation';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { MapField } from '../shared/MapField';

const MAP_HEIGHTS = {
  above: { short: 150, tall: 220 },
  beside: { short: 270, tall: 620 },
};

interface MapLayoutProps {
  marker: Observer | null;
  onPick: (observer: Observer) => void;
  children: ReactNode;
}

/** Puts the map above the fields or, in a wide window, beside them. */
export const MapLayout = ({ marker, onPick, children }: MapLayoutProps) => {
  const activeLocation = useActiveLocation();
  const { isWide, isShort } = useWindowLayout();
  const heights = isWide ? MAP_HEIGHTS.beside : MAP_HEIGHTS.above;

  return (
    <PageScroll isFullWidth>
      <View className={isWide ? 'flex-row gap-5' : 'gap-3.5'}>
        <View className={isWide ? 'flex-1' : ''}>
          <MapField
            marker={marker}
            initialCenter={activeLocation}
            height={isShort ? heights.short : heights.tall}
            onPick={onPick}
          />
        </View>
        <View className={isWide ? 'w-[360px] gap-3.5' : 'gap-3.5'}>
          {children}
        </View>
      </View>
    </PageScroll>
  );
};
