// Usage: advertisementCleanupMain hciN
// The kernel cannot remove an advertisement from an adapter that is off, and resumes it at power-on,
// when BlueZ has already forgotten it. BlueZ gives its slot to the next registration, so this process
// waits for the adapter, then registers an empty advertisement and removes that.
import { AdapterMonitor } from './AdapterMonitor';
import { registerAdvertisement, unregisterAdvertisement } from './advertisement';
import { NO_DAEMON_STATUS } from './bluezStatus';

/** A starting daemon lists no adapter for a moment. An unplugged adapter needs no cleanup. */
const MISSING_ADAPTER_TIMEOUT_MS = 10_000;

/** Resolves with false if the adapter or the bus is gone. */
function waitForPoweredAdapter(monitor: AdapterMonitor): Promise<boolean> {
  return new Promise((resolve) => {
    let timer: NodeJS.Timeout | undefined;

    function checkStatus(): void {
      const { status } = monitor;
      clearTimeout(timer);
      if (status.bluetooth === 'on' && status.canAdvertise) {
        resolve(true);
      } else if (status.bluetooth !== 'off' && status !== NO_DAEMON_STATUS) {
        timer = setTimeout(resolve, MISSING_ADAPTER_TIMEOUT_MS, false);
      }
    }
    monitor.onStatusChange(checkStatus);
    checkStatus();
  });
}

async function removeOrphanedAdvertisement(adapterName: string | undefined): Promise<void> {
  const monitor = await AdapterMonitor.open(adapterName);
  if (await waitForPoweredAdapter(monitor)) {
    const adapter = monitor.getAdapter();
    await registerAdvertisement(adapter, null, () => undefined);
    await unregisterAdvertisement(adapter);
  }
  monitor.close();
}

void removeOrphanedAdvertisement(process.argv[2]);
