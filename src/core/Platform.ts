import type { Clock } from './common/Clock';
import type { Random } from './common/Random';
import type { LinkSource } from './links/LinkSource';
import type { LogStorage } from './log/LogStorage';
import type { RegionMonitor } from './monitoring/RegionMonitor';
import type { Radio } from './radio/Radio';
import type { RecordingStorage } from './recording/RecordingStorage';
import type { Storage } from './storage/Storage';
import type { SyncPlatform } from './sync/SyncPlatform';
import type { AppLifecycle } from './system/AppLifecycle';
import type { Files } from './system/Files';
import type { SystemSettings } from './system/SystemSettings';
import type { WatchLink } from './watch/WatchLink';

/** Everything that the app needs from a device. An entry point builds it and passes it in. */
export interface Platform {
  readonly clock: Clock;
  readonly random: Random;
  readonly storage: Storage;
  readonly logStorage: LogStorage;
  readonly recordingStorage: RecordingStorage;
  readonly radio: Radio;
  readonly lifecycle: AppLifecycle;
  readonly files: Files;
  readonly systemSettings: SystemSettings;
  readonly syncPlatform: SyncPlatform;
  /** Null on a desktop. */
  readonly linkSource: LinkSource | null;
  /** Null on a desktop. */
  readonly regionMonitor: RegionMonitor | null;
  /** Null except on an iPhone. */
  readonly watchLink: WatchLink | null;
}
