import type { CreatePlatform } from '../core/AppStartup';
import { files } from './files';
import { linkSource } from './linkSource';
import { createPhoneAdapters } from './phone/createPhoneAdapters';
import { createStorages, DATABASE_NAME } from './storage/createStorages';
import { phoneSyncPlatform } from './sync/phoneSyncPlatform';
import { systemClock } from './systemClock';
import { systemRandom } from './systemRandom';
import { watchLink } from './watchLink';

export const createPlatform: CreatePlatform = async () => ({
  ...createStorages(DATABASE_NAME),
  ...createPhoneAdapters(),
  clock: systemClock,
  random: systemRandom,
  files,
  syncPlatform: phoneSyncPlatform,
  linkSource,
  watchLink,
});
