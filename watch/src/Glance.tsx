import type { WatchPayload } from '@/stores/persistence/watch-payload';

import { Pager } from './components/Pager';
import { describeLightBands, describeSunEvents } from './glance/event-text';
import { EventsPage } from './pages/EventsPage';
import { FacePage } from './pages/FacePage';
import { LocationPage } from './pages/LocationPage';
import { MilkyWayPage } from './pages/MilkyWayPage';
import { MoonPage } from './pages/MoonPage';
import { SyncPage } from './pages/SyncPage';
import type { SyncProblem } from './usePayloadSync';

interface GlanceProps {
  payload: WatchPayload;
  nowMs: number;
  syncProblem: SyncProblem | null;
}

export const Glance = ({ payload, nowMs, syncProblem }: GlanceProps) => {
  const { name, timezone, clockFormat } = payload;
  const timeFormat = { timezone, clockFormat };
  const pageProps = { site: payload, instantMs: nowMs, timeFormat };

  return (
    <Pager>
      <FacePage
        {...pageProps}
        locationName={name}
        isOutOfSync={syncProblem !== null}
      />
      {syncProblem && <SyncPage state={syncProblem} />}
      <EventsPage
        testID="sun-page"
        events={describeSunEvents(payload, nowMs, timeFormat)}
      />
      <EventsPage
        testID="light-page"
        events={describeLightBands(payload, nowMs, timeFormat)}
      />
      <MoonPage {...pageProps} />
      <MilkyWayPage {...pageProps} />
      <LocationPage {...pageProps} locationName={name} />
    </Pager>
  );
};
