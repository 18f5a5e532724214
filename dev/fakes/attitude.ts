import { magvar } from 'magvar';

import { toRadians } from '@/helpers/math';
import type { MotionSample } from '@/helpers/sky/attitude';
import {
  type AttitudeService,
  MOTION_SAMPLE_INTERVAL_MS,
} from '@/services/attitude';

import { type ClockScenario, createFakeClock } from './clock';
import type { LocationScenario } from './location';
import type { ScenarioStore } from './scenario-store';

export interface AttitudeScenario {
  hasMotionSensors: boolean;
  /** Where the back camera really points, from true north. */
  phoneAzimuthDeg: number;
  phoneAltitudeDeg: number;
  /** Positive with the top edge to the left. */
  phoneRollDeg: number;
  /** Added to the heading that the sensors report. */
  compassErrorDeg: number;
  isHeadingAccurate: boolean;
}

export const DEFAULT_ATTITUDE_SCENARIO: AttitudeScenario = {
  hasMotionSensors: true,
  phoneAzimuthDeg: 162,
  phoneAltitudeDeg: 17,
  phoneRollDeg: 0,
  compassErrorDeg: 0,
  isHeadingAccurate: true,
};

/** The phone's pose, position and time. */
export type PhoneScenario = AttitudeScenario & ClockScenario & LocationScenario;

const createSample = (state: PhoneScenario, nowMs: number): MotionSample => {
  const { lat, lon } = state.gpsCoordinates;
  const magneticAzimuthDeg =
    state.phoneAzimuthDeg +
    state.compassErrorDeg -
    magvar(lat, lon, 0, new Date(nowMs));
  return {
    rotation: {
      alpha: toRadians(-magneticAzimuthDeg),
      beta: toRadians(90 + state.phoneAltitudeDeg),
      gamma: 0,
    },
    northEdge: 'top',
    screenRotationDeg: -state.phoneRollDeg,
  };
};

export const createFakeAttitude = (
  scenario: ScenarioStore<PhoneScenario>,
): AttitudeService => ({
  isAvailable: async () => scenario.getState().hasMotionSensors,
  watchMotion: (onSample) => {
    const clock = createFakeClock(scenario);
    const timer = setInterval(
      () => onSample(createSample(scenario.getState(), clock.getValue())),
      MOTION_SAMPLE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  },
  watchHeadingAccuracy: (onChange) => {
    const reportAccuracy = () => {
      const { locationPermission, isHeadingAccurate } = scenario.getState();
      if (locationPermission === 'granted') onChange(isHeadingAccurate);
    };
    reportAccuracy();
    return scenario.subscribe(reportAccuracy);
  },
});
