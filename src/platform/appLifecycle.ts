import { AppState } from 'react-native';

import type { AppLifecycle } from '../core/system/AppLifecycle';

/** iOS reports "inactive" while a dialog covers the app, which still counts as the foreground. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** For iOS and the browser. On Android, `AppState` reports "background" for a covering dialog too. */
export const appStateLifecycle: AppLifecycle = {
  isForeground,
  onForegroundChange(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
