import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { DEFAULT_PALETTE } from '@/theme/palette';
import { PaletteProvider } from '@/theme/PaletteProvider';

import { DeviceSection } from './DeviceSection';
import { MapSection } from './MapSection';
import { PurchaseSection } from './PurchaseSection';
import { SharingSection } from './SharingSection';
import { SkySection } from './SkySection';
import { WatchSection } from './WatchSection';

// Tailwind does not scan dev/, so only classes that the app also uses work here.
const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  handle: {
    alignSelf: 'center',
    paddingVertical: 20,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: DEFAULT_PALETTE.selected,
  },
  content: { width: 290, gap: 14, padding: 16, paddingVertical: 48 },
});

/** A drawer on the right edge that changes the simulated device. */
export const ScenarioPanel = () => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.drawer}>
      <Pressable
        role="button"
        aria-label="Scenario panel"
        hitSlop={8}
        style={styles.handle}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon
          name={isOpen ? 'chevron-right' : 'tune-vertical'}
          size={15}
          color="primary"
        />
      </Pressable>
      {isOpen && (
        <PaletteProvider
          palette={DEFAULT_PALETTE}
          className="border border-selected bg-page"
        >
          <ScrollView contentContainerStyle={styles.content}>
            <AppText variant="heading">Simulated device</AppText>
            <DeviceSection />
            <MapSection />
            <SkySection />
            <PurchaseSection />
            <SharingSection />
            <WatchSection />
          </ScrollView>
        </PaletteProvider>
      )}
    </View>
  );
};
