import type { CoreServices } from '../createCoreServices';
import { ScanRecorder } from '../recording/ScanRecorder';
import { SavedBeacons } from './SavedBeacons';
import { Scanner } from './Scanner';
import { ScanTargets } from './ScanTargets';

export interface ScanServices {
  readonly scanner: Scanner;
  readonly scanTargets: ScanTargets;
  readonly savedBeacons: SavedBeacons;
  readonly scanRecorder: ScanRecorder;
}

export function createScanServices(core: CoreServices): ScanServices {
  const scanTargets = new ScanTargets(core);
  const savedBeacons = new SavedBeacons(core);
  const scanner = new Scanner({ ...core, scanTargets, savedBeacons });
  const scanRecorder = new ScanRecorder({ ...core, scanner });
  return { scanner, scanTargets, savedBeacons, scanRecorder };
}
