import { BroadcastCommands } from './broadcast/BroadcastCommands';
import { Broadcaster } from './broadcast/Broadcaster';
import { EditStamper } from './library/EditStamper';
import { Library } from './library/Library';
import { LibraryEditor } from './library/LibraryEditor';
import { EventLog } from './log/EventLog';
import { Notices } from './notices/Notices';
import type { Platform } from './Platform';
import { RadioAccess } from './radio/RadioAccess';
import { settingsSchema, type Settings } from './settings/settings';
import { Database } from './storage/Database';
import { StoredValue } from './storage/StoredValue';

/** The platform, and the services that every feature builds on. */
export interface CoreServices extends Platform {
  readonly notices: Notices;
  readonly database: Database;
  readonly settings: StoredValue<Settings>;
  readonly log: EventLog;
  readonly library: Library;
  readonly stamper: EditStamper;
  readonly libraryEditor: LibraryEditor;
  readonly access: RadioAccess;
  readonly broadcaster: Broadcaster;
  readonly broadcastCommands: BroadcastCommands;
}

export async function createCoreServices(platform: Platform): Promise<CoreServices> {
  const notices = new Notices();
  const [database, log] = await Promise.all([
    Database.open(platform.storage),
    EventLog.open({ ...platform, notices }),
  ]);
  const library = new Library(database);
  const stamper = new EditStamper(database, platform.clock, platform.random);
  const libraryEditor = new LibraryEditor(database, library, stamper);
  const access = await RadioAccess.create({ ...platform, log });
  const broadcaster = new Broadcaster({ ...platform, access, log });

  return {
    ...platform,
    notices,
    database,
    settings: new StoredValue(database, 'settings', settingsSchema),
    log,
    library,
    stamper,
    libraryEditor,
    access,
    broadcaster,
    broadcastCommands: new BroadcastCommands({
      broadcaster,
      database,
      library,
      libraryEditor,
      notices,
    }),
  };
}
