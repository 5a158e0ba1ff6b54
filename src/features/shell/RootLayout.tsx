import { DefaultTheme, Slot, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { ConfirmProvider, PALETTES, useColors } from '../../ui';
import { WakeLock } from './WakeLock';

export function RootLayout(): ReactNode {
  const colors = useColors();
  // Navigators paint this behind their screens, where it shows during a transition.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === PALETTES.dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors],
  );
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <ConfirmProvider>
        <Slot />
        <WakeLock />
      </ConfirmProvider>
    </NavigationThemeProvider>
  );
}
