import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { type NativeSyntheticEvent, Platform, StyleSheet } from 'react-native';
import NativeMapView, {
  type Camera,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import type { Observer } from '@/astronomy';
import { usePalette } from '@/theme/PaletteProvider';

import type { MapPicker, MapViewProps } from '../map-picker';
import { createMapStyle } from './map-style';

const WORLD_CENTER: Observer = { lat: 25, lon: 0 };
const WORLD_ZOOM = 1;
/** About 20 km across a phone at mid-latitudes. */
const LOCAL_ZOOM = 11;

const toLatLng = ({ lat, lon }: Observer): LatLng => ({
  latitude: lat,
  longitude: lon,
});

const createCamera = (center: Observer | null): Camera => ({
  center: toLatLng(center ?? WORLD_CENTER),
  zoom: center ? LOCAL_ZOOM : WORLD_ZOOM,
  heading: 0,
  pitch: 0,
});

const GoogleMapView = ({
  marker,
  initialCenter,
  onPick,
  onLoad,
}: MapViewProps) => {
  const palette = usePalette();
  const mapRef = useRef<NativeMapView>(null);
  const [initialCamera] = useState(() => createCamera(marker ?? initialCenter));
  // Android ignores camera commands until the map is ready.
  const [isReady, setIsReady] = useState(false);
  const { lat, lon } = marker ?? {};

  useEffect(() => {
    if (isReady && lat !== undefined && lon !== undefined)
      mapRef.current?.animateCamera({ center: toLatLng({ lat, lon }) });
  }, [isReady, lat, lon]);

  const handlePress = ({
    nativeEvent: { coordinate },
  }: NativeSyntheticEvent<{ coordinate: LatLng }>) =>
    onPick({ lat: coordinate.latitude, lon: coordinate.longitude });

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={createMapStyle(palette)}
      initialCamera={initialCamera}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={handlePress}
      // A tap on the label of a peak or park does not reach `onPress`.
      onPoiClick={handlePress}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad()}
      // Android withholds `onMapLoaded` for as long as the user pans.
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onLoad();
      }}
    >
      {marker && (
        <Marker coordinate={toLatLng(marker)} pinColor={palette.accent} />
      )}
    </NativeMapView>
  );
};

export const createMapPicker = (): MapPicker => ({
  hasApiKey: () =>
    Constants.expoConfig?.extra?.hasMapsKey[Platform.OS] === true,
  MapView: GoogleMapView,
});
