/// <reference types="expo/types/metro-require" />
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';

import type { AppStartup } from './core/AppStartup';
import { StartupScreen } from './features/shell/StartupScreen';
import { ServicesContext } from './features/shell/useServices';
import { FONT_SOURCES, ThemeProvider } from './ui';

// Off by default in a browser, where the controls of hidden tabs would stay in the tab order.
if (!screensEnabled()) enableScreens();
void preventAutoHideAsync();

interface Props {
  readonly startup: AppStartup;
}

export const Root = observer(function Root({ startup: { state } }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error the app continues in the system's typeface.
  const isLoadingFonts = !areFontsLoaded && !fontError;
  const isLoading = isLoadingFonts || state.phase === 'loading';

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoadingFonts) return null;
  if (state.phase !== 'ready') {
    return (
      <ThemeProvider theme="system">
        <StartupScreen state={state} />
      </ThemeProvider>
    );
  }
  return (
    <ThemeProvider theme={state.services.settings.value.theme}>
      <ServicesContext value={state.services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesContext>
    </ThemeProvider>
  );
});
