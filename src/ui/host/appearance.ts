import { Appearance } from 'react-native';

/** Makes what the system draws (the keyboard, share sheets) follow the app's theme. */
export function applyColorScheme(theme: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
