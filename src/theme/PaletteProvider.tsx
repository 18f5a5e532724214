import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { View } from 'react-native';

import { DEFAULT_PALETTE, type Palette } from './palette';

const PaletteContext = createContext(DEFAULT_PALETTE);

/** Returns colour values for props that take no class, such as SVG fills. */
export const usePalette = (): Palette => useContext(PaletteContext);

interface PaletteProviderProps {
  palette: Palette;
  className: string;
  children: ReactNode;
}

/** A view that gives `palette` to `usePalette` and to the colour classes. */
export const PaletteProvider = ({
  palette,
  className,
  children,
}: PaletteProviderProps) => {
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(palette).map(([token, color]) => [
            `--color-${token}`,
            color,
          ]),
        ),
      ),
    [palette],
  );

  return (
    <PaletteContext value={palette}>
      <View className={className} style={variables}>
        {children}
      </View>
    </PaletteContext>
  );
};
