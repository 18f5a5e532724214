import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';

import { scenario } from '../scenario';
import { ScenarioChoice } from './ScenarioChoice';

export const SharingSection = () => {
  const sharedText = useStore(scenario, (state) => state.lastSharedText);
  const event = useStore(scenario, (state) => state.lastCalendarEvent);

  return (
    <>
      <ScenarioChoice
        title="Share and calendar dialogs"
        field="sharingDialogs"
        options={{
          Available: 'available',
          'Calendar denied': 'calendarDenied',
          Unavailable: 'unavailable',
        }}
      />
      {sharedText !== null && (
        <Card title="Last shared text">
          <AppText color="secondary">{sharedText}</AppText>
        </Card>
      )}
      {event && (
        <Card title="Last calendar event">
          <AppText color="secondary">{JSON.stringify(event, null, 2)}</AppText>
        </Card>
      )}
    </>
  );
};
