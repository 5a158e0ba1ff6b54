import type { View } from 'react-native';

// A phone has no window title, history or unload event, and its stack navigator moves focus itself.
export const setWindowTitle: (screenTitle: string) => void = () => undefined;
export const recoverFocus: (screen: View | null) => void = () => undefined;
export const confirmBeforeUnload: () => (() => void) | undefined = () => undefined;
export const interceptBrowserBack: (onBack: () => void) => (() => void) | undefined = () =>
  undefined;
