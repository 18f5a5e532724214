import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Observer } from '@/astronomy';
import { useObservable } from '@/hooks/useObservable';
import type { MapPicker, MapViewProps } from '@/services/map-picker';

import {
  observeField,
  type ScenarioStore,
} from '../../dev/fakes/scenario-store';
import { MapDrawing } from './MapDrawing';

export interface MapPickerScenario {
  hasMapsKey: boolean;
  mapTiles: 'loaded' | 'pending';
  /** What every tap on the map returns. */
  mapCoordinates: Observer;
}

export const DEFAULT_MAP_PICKER_SCENARIO: MapPickerScenario = {
  hasMapsKey: true,
  mapTiles: 'loaded',
  mapCoordinates: { lat: 36.879, lon: -111.511 },
};

export const createFakeMapPicker = (
  scenario: ScenarioStore<MapPickerScenario>,
): MapPicker => {
  const mapTiles = observeField(scenario, 'mapTiles');

  const FakeMapView = ({ marker, onPick, onLoad }: MapViewProps) => {
    const isLoaded = useObservable(mapTiles) === 'loaded';
    useEffect(() => {
      if (isLoaded) onLoad();
    }, [isLoaded, onLoad]);

    return (
      <Pressable
        role="button"
        aria-label="Map"
        style={StyleSheet.absoluteFill}
        onPress={() => onPick(scenario.getState().mapCoordinates)}
      >
        <MapDrawing hasMarker={marker !== null} />
      </Pressable>
    );
  };

  return {
    hasApiKey: () => scenario.getState().hasMapsKey,
    MapView: FakeMapView,
  };
};
