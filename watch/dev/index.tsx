import '@expo/metro-runtime';
import '../../global.css';

import { registerRootComponent } from 'expo';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DEFAULT_PALETTE, RED_PALETTE } from '@/theme/palette';
import { PaletteProvider } from '@/theme/PaletteProvider';

import { isAutomated, scenario } from '../../dev/scenario';
import { createWatchApp } from '../src/createWatchApp';
import { payloadStore } from '../src/payload.store';
import { createFakeWatchServices } from './fake-services';
import { PhonePanel } from './PhonePanel';

const WatchApp = createWatchApp(createFakeWatchServices(scenario));

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  roundScreen: {
    width: '100%',
    maxWidth: 227,
    aspectRatio: 1,
    borderRadius: '50%',
    overflow: 'hidden',
  },
  panel: { width: '100%', maxWidth: 400, padding: 16, paddingTop: 32 },
});

const DevApp = () => {
  const isRedMode = payloadStore.useData(({ payload }) => payload?.isRedMode);
  return (
    <PaletteProvider
      palette={isRedMode ? RED_PALETTE : DEFAULT_PALETTE}
      className="flex-1 bg-raised"
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.roundScreen}>
          <WatchApp />
        </View>
        {!isAutomated && (
          <View style={styles.panel}>
            <PhonePanel />
          </View>
        )}
      </ScrollView>
    </PaletteProvider>
  );
};

registerRootComponent(DevApp);
