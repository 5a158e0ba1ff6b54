import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { observer } from 'mobx-react-lite';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

let nextLockId = 0;

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the function that releases the lock. */
function acquireWakeLock(): () => void {
  // A tag for each lock, so that the late release of one cannot end the next.
  const tag = `wake-lock-${nextLockId++}`;
  // A browser refuses on low battery. A desktop keeps broadcasting with its screen off.
  const isAcquired = activateKeepAwakeAsync(tag).then(
    () => true,
    () => false,
  );
  return () => void isAcquired.then((isHeld) => (isHeld ? deactivateKeepAwake(tag) : undefined));
}

/** Keeps the screen on while auto-lock would end something that the user relies on. */
export const WakeLock = observer(function WakeLock(): null {
  const { broadcaster, scanner, scenarioPlayer, settings, watchRemote } = useServices();
  // A browser drops the lock while its window is hidden, so it is acquired again on return.
  const isVisible = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const isNeeded =
    broadcaster.live !== null ||
    scenarioPlayer.isPlaying ||
    (scanner.isScanning && settings.value.keepAwake) ||
    (watchRemote?.isAppInstalled === true && settings.value.keepAwakeForWatch);
  const shouldHoldLock = isNeeded && isVisible;

  useEffect(() => (shouldHoldLock ? acquireWakeLock() : undefined), [shouldHoldLock]);
  return null;
});
