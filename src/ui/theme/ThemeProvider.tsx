import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { applyColorScheme } from '../host/appearance';
import { PALETTES } from './palettes';
import { PaletteContext } from './useColors';

interface Props {
  readonly theme: 'system' | 'light' | 'dark';
  readonly children: ReactNode;
}

export function ThemeProvider({ theme, children }: Props): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const colors = isDark ? PALETTES.dark : PALETTES.light;

  useEffect(() => applyColorScheme(theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <PaletteContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
