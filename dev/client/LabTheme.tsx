import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_SOURCES, PALETTES } from '../../src/ui';
import { PaletteContext } from '../../src/ui/theme/useColors';

/** What the controls of src/ui need. Unlike `ThemeProvider`, it leaves the document to the app. */
export function LabTheme({ children }: { readonly children: ReactNode }): ReactNode {
  const colors = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.background }}>
      <PaletteContext value={colors}>{children}</PaletteContext>
    </SafeAreaProvider>
  );
}
