import { useFonts } from 'expo-font';

import { Spinner } from '@/components/Spinner';
import { useClockMinute } from '@/hooks/useClockMinute';
import { useHydration } from '@/hooks/useHydration';
import { FONT_ASSETS } from '@/theme/font-assets';
import { DEFAULT_PALETTE, RED_PALETTE } from '@/theme/palette';
import { PaletteProvider } from '@/theme/PaletteProvider';

import { Display } from './components/Display';
import { Glance } from './Glance';
import { SyncPage } from './pages/SyncPage';
import { payloadStore } from './payload.store';
import type { WatchServices } from './services';
import { usePayloadSync } from './usePayloadSync';

export const WatchScreen = ({ clock, payloadSource }: WatchServices) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isHydrated = useHydration(payloadStore);
  const { isSettled, problem } = usePayloadSync(payloadSource);
  const payload = payloadStore.useData((data) => data.payload);
  const nowMs = useClockMinute(clock);
  // Until then the screen stays black, because the palette is unknown.
  const isReady = isHydrated && (areFontsLoaded || fontError !== null);

  const renderContent = () => {
    if (payload)
      return <Glance payload={payload} nowMs={nowMs} syncProblem={problem} />;
    if (!isSettled) return <Spinner />;
    return <SyncPage state={problem ?? 'neverSynced'} />;
  };

  return (
    <PaletteProvider
      palette={payload?.isRedMode ? RED_PALETTE : DEFAULT_PALETTE}
      className="flex-1 bg-dark"
    >
      <Display>{isReady && renderContent()}</Display>
    </PaletteProvider>
  );
};
