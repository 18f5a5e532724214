import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { i18n } from '@/i18n';
import { settingsStore } from '@/stores/settings.store';
import { DEFAULT_PALETTE, RED_PALETTE } from '@/theme/palette';
import { PaletteProvider } from '@/theme/PaletteProvider';

interface RootProvidersProps {
  children: ReactNode;
}

export const RootProviders = ({ children }: RootProvidersProps) => {
  const isRedMode = settingsStore.useData((settings) => settings.isRedMode);
  const palette = isRedMode ? RED_PALETTE : DEFAULT_PALETTE;
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      colors: { ...DarkTheme.colors, background: palette.page },
    }),
    [palette],
  );

  return (
    <GestureHandlerRootView>
      {/* Preloading can flash the bright system keyboard at launch. */}
      <KeyboardProvider preload={false}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider value={navigationTheme}>
            <PaletteProvider palette={palette} className="flex-1">
              {/* The status bar cannot be tinted red. */}
              <StatusBar style="light" hidden={isRedMode} />
              {children}
            </PaletteProvider>
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
};
