import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';

import { ScenarioChoice } from '../../dev/panel/ScenarioChoice';
import { BALANCED_ROCK, SAMPLE_PLACES } from '../../dev/sample-places';
import { scenario } from '../../dev/scenario';
import { setPayload } from '../src/payload.store';
import {
  createPayloadText,
  NEWER_PAYLOAD_TEXT,
  TRUNCATED_PAYLOAD_TEXT,
} from './sample-payloads';

const resetWatch = () => {
  scenario.setState({ watchPayloadText: null });
  void setPayload(null);
};

/** Sends payloads in place of the phone, and sets the clock. */
export const PhonePanel = () => {
  const [place, setPlace] = useState(BALANCED_ROCK);
  const [is12Hour, setIs12Hour] = useState(false);
  const [isRedMode, setIsRedMode] = useState(false);
  const payloadText = createPayloadText(place, {
    clockFormat: is12Hour ? '12' : '24',
    isRedMode,
  });

  useEffect(() => {
    scenario.setState({ watchPayloadText: payloadText });
  }, [payloadText]);

  return (
    <View className="gap-2.5">
      <AppText variant="heading">Simulated phone</AppText>
      <View className="flex-row flex-wrap gap-2">
        {SAMPLE_PLACES.map((samplePlace) => (
          <Chip
            key={samplePlace.id}
            label={samplePlace.name}
            isSelected={samplePlace === place}
            onPress={() => setPlace(samplePlace)}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label="12-hour"
          isSelected={is12Hour}
          onPress={() => setIs12Hour(!is12Hour)}
        />
        <Chip
          label="Red mode"
          isSelected={isRedMode}
          onPress={() => setIsRedMode(!isRedMode)}
        />
        <Chip label="Reset the watch" onPress={resetWatch} />
      </View>
      <ScenarioChoice
        title="Payload"
        field="watchPayloadText"
        options={{
          Valid: payloadText,
          Unreadable: TRUNCATED_PAYLOAD_TEXT,
          Newer: NEWER_PAYLOAD_TEXT,
        }}
      />
      <ScenarioChoice
        title="Clock"
        field="frozenTime"
        options={{
          Real: null,
          June: '2027-06-21T10:00Z',
          December: '2027-12-21T14:00Z',
        }}
      />
    </View>
  );
};
