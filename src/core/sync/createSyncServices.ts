import type { CoreServices } from '../createCoreServices';
import { Account } from './Account';
import { Ownership } from './Ownership';
import { Replica } from './Replica';

export interface SyncServices {
  readonly account: Account;
  readonly ownership: Ownership;
  readonly replica: Replica;
}

export async function createSyncServices(core: CoreServices): Promise<SyncServices> {
  const replica = new Replica(core);
  const ownership = new Ownership({ ...core, replica });
  const account = new Account({ ...core, replica, ownership });
  // Everything else works signed out, so a failure of secure storage must not stop the launch.
  await account.restoreSession().catch((error: unknown) => core.notices.showError(error));
  return { account, ownership, replica };
}
