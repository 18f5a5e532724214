import { Button } from '@/components/Button';
import { insertPlace, placesStore } from '@/stores/places.store';

import { SAMPLE_PLACES } from '../sample-places';
import { scenario } from '../scenario';
import { ScenarioChoice } from './ScenarioChoice';

export const PERMISSION_OPTIONS = {
  Granted: 'granted',
  'Not asked': 'undetermined',
  Denied: 'denied',
  Blocked: 'blocked',
} as const;

const addSamplePlaces = () => {
  const savedIds = placesStore.getData().places.map(({ id }) => id);
  SAMPLE_PLACES.filter(({ id }) => !savedIds.includes(id)).forEach(insertPlace);
};

/** The app rereads permissions and the position on return to the foreground. */
const resumeApp = () => {
  scenario.setState({ isForeground: false });
  setTimeout(() => scenario.setState({ isForeground: true }), 100);
};

export const DeviceSection = () => (
  <>
    <Button
      variant="secondary"
      label="Add sample places"
      onPress={addSamplePlaces}
    />
    <ScenarioChoice
      title="Network"
      field="isOnline"
      options={{ Online: true, Offline: false }}
    />
    <ScenarioChoice
      title="Clock"
      field="frozenTime"
      options={{
        Real: null,
        May: '2027-05-12T09:00Z',
        June: '2027-06-21T18:00Z',
        December: '2027-12-21T23:30Z',
      }}
    />
    <ScenarioChoice
      title="Location permission"
      field="locationPermission"
      options={PERMISSION_OPTIONS}
    />
    <ScenarioChoice
      title="GPS signal"
      field="gpsSignal"
      options={{
        Fixed: 'fixed',
        Searching: 'searching',
        Unavailable: 'unavailable',
      }}
    />
    <ScenarioChoice
      title="GPS accuracy"
      field="gpsAccuracyM"
      options={{ '8 m': 8, '1500 m': 1500 }}
    />
    <Button
      variant="secondary"
      label="Resume the app to apply"
      onPress={resumeApp}
    />
  </>
);
