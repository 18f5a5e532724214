// Not persisted: it changes with each sensor sample, and the compass error that
// an alignment corrects differs from one outing to the next.
import { create } from 'zustand';

import type { HorizontalCoordinates } from '@/astronomy';
import {
  type AlignmentOffset,
  applyOffset,
  computeOffset,
} from '@/helpers/sky/alignment';
import { smoothAttitude } from '@/helpers/sky/attitude';
import type { Attitude } from '@/helpers/sky/projection';

export interface SkyViewState {
  /** Smoothed and from true north; null while the sensors are off. */
  sensorAttitude: Attitude | null;
  alignmentOffset: AlignmentOffset | null;
  /** Null until the user turns the map, which faces the subject till then. */
  mapDirection: HorizontalCoordinates | null;
  /** Multiplies the map's fitted focal length. */
  mapZoom: number;
  isMapFollowingSensors: boolean;
}

export const useSkyViewStore = create<SkyViewState>(() => ({
  sensorAttitude: null,
  alignmentOffset: null,
  mapDirection: null,
  mapZoom: 1,
  isMapFollowingSensors: false,
}));

export const getAlignedAttitude = ({
  sensorAttitude,
  alignmentOffset,
}: SkyViewState): Attitude | null =>
  sensorAttitude && alignmentOffset
    ? applyOffset(sensorAttitude, alignmentOffset)
    : sensorAttitude;

export const addAttitudeSample = (attitude: Attitude): void => {
  const previous = useSkyViewStore.getState().sensorAttitude;
  const sensorAttitude = previous
    ? smoothAttitude(previous, attitude)
    : attitude;
  if (sensorAttitude !== previous) useSkyViewStore.setState({ sensorAttitude });
};

export const clearSensorAttitude = (): void =>
  useSkyViewStore.setState({ sensorAttitude: null });

export const setAlignmentOffset = (
  alignmentOffset: AlignmentOffset | null,
): void => useSkyViewStore.setState({ alignmentOffset });

/** Declares that the camera faces `direction`. Returns false if it cannot. */
export const alignCameraTo = (direction: HorizontalCoordinates): boolean => {
  const { sensorAttitude } = useSkyViewStore.getState();
  const offset = sensorAttitude && computeOffset(sensorAttitude, direction);
  if (offset) setAlignmentOffset(offset);
  return offset !== null;
};

export const turnMapTo = ({
  azimuthDeg,
  altitudeDeg,
}: HorizontalCoordinates): void =>
  useSkyViewStore.setState({
    mapDirection: { azimuthDeg, altitudeDeg },
    isMapFollowingSensors: false,
  });

export const setMapZoom = (mapZoom: number): void =>
  useSkyViewStore.setState({ mapZoom });

export const setMapFollowingSensors = (isMapFollowingSensors: boolean): void =>
  useSkyViewStore.setState({ isMapFollowingSensors });
