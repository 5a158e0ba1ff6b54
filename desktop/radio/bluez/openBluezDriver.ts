import type { RadioDriver } from '../RadioDriver';
import { AdapterMonitor } from './AdapterMonitor';
import { BluezAdvertiser } from './BluezAdvertiser';
import { BluezScanner } from './BluezScanner';

export async function openBluezDriver(adapterName: string | undefined): Promise<RadioDriver> {
  const monitor = await AdapterMonitor.open(adapterName);
  return {
    statusSource: monitor,
    advertiser: new BluezAdvertiser(monitor),
    scanner: new BluezScanner(monitor),
    close: () => monitor.close(),
  };
}
