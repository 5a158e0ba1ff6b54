import type { AndroidBeaconModule } from '../../../modules/beacon/BeaconModule';
import { Emitter } from '../../core/common/Emitter';
import type { AppLifecycle } from '../../core/system/AppLifecycle';

/** Follows the start and stop of the activity. React Native's `AppState` follows its pause. */
export function createActivityLifecycle(nativeModule: AndroidBeaconModule): AppLifecycle {
  const changes = new Emitter<boolean>();
  // Cached, so that a listener reads the state of its own event and not that of a later one.
  let isForeground = nativeModule.isForeground();
  nativeModule.addListener('onForegroundChange', (event) => {
    if (event.isForeground === isForeground) return;
    isForeground = event.isForeground;
    changes.emit(isForeground);
  });
  return { isForeground: () => isForeground, onForegroundChange: changes.subscribe };
}
