import { createCoreServices, type CoreServices } from './createCoreServices';
import { LinkHandler } from './links/LinkHandler';
import { Monitoring } from './monitoring/Monitoring';
import type { Platform } from './Platform';
import { createScanServices, type ScanServices } from './scan/createScanServices';
import { createScenarioServices, type ScenarioServices } from './scenario/createScenarioServices';
import { createSyncServices, type SyncServices } from './sync/createSyncServices';
import { WatchRemote } from './watch/WatchRemote';

export interface AppServices extends CoreServices, ScanServices, ScenarioServices, SyncServices {
  readonly linkHandler: LinkHandler;
  /** Null where the platform has no region monitor. */
  readonly monitoring: Monitoring | null;
  /** Null where the platform has no watch link. */
  readonly watchRemote: WatchRemote | null;
}

/** The composition root of the app. */
export async function createAppServices(platform: Platform): Promise<AppServices> {
  const { regionMonitor, watchLink } = platform;
  const core = await createCoreServices(platform);
  const services = {
    ...core,
    ...createScanServices(core),
    ...createScenarioServices(core),
    ...(await createSyncServices(core)),
  };
  return {
    ...services,
    linkHandler: new LinkHandler(services),
    monitoring: regionMonitor && new Monitoring({ ...services, regionMonitor }),
    watchRemote: watchLink && new WatchRemote({ ...services, watchLink }),
  };
}
