import { z } from 'zod';

import type { CoreServices } from '../createCoreServices';
import type { ChangeSet } from '../storage/Storage';
import { StoredValue } from '../storage/StoredValue';
import { LOCAL_TABLES } from './localRows';
import type { Replica } from './Replica';

export const ownerSchema = z.object({
  serverUrl: z.string(),
  userId: z.string(),
  /** For display only: a deleted and recreated account has the same address but a new user id. */
  email: z.string(),
});

export type Owner = Readonly<z.output<typeof ownerSchema>>;

/** What happens to the library when its owner changes. */
export type TransferMode = 'copy' | 'replace';

type Dependencies = Pick<CoreServices, 'database' | 'library' | 'stamper'> & {
  readonly replica: Replica;
};

/** Records which account the library belongs to, so that it never reaches another one unasked. */
export class Ownership {
  private readonly dependencies: Dependencies;
  private readonly storedOwner: StoredValue<Owner | null>;

  constructor(dependencies: Dependencies) {
    const schema = ownerSchema.nullable().default(null);
    this.dependencies = dependencies;
    this.storedOwner = new StoredValue(dependencies.database, 'syncOwner', schema);
  }

  /** Null until the first sign-in. Signing out does not change it. */
  get owner(): Owner | null {
    return this.storedOwner.value;
  }

  isOwnedBy({ serverUrl, userId }: Owner): boolean {
    return this.owner?.serverUrl === serverUrl && this.owner.userId === userId;
  }

  /** Gives the library to `claimant` if it is unowned or empty. Returns its owner afterwards. */
  async claimLibrary(claimant: Owner): Promise<Owner> {
    const { database, library, replica } = this.dependencies;
    const isEmpty = library.rowCount === 0 && replica.outbox.unsentCount === 0;
    if (this.owner && !isEmpty) return this.owner;
    if (this.owner) await this.transferLibrary(claimant, 'replace');
    else await database.transact((changes) => this.stageOwner(changes, claimant));
    return claimant;
  }

  transferLibrary(owner: Owner, mode: TransferMode): Promise<void> {
    const { database, replica } = this.dependencies;
    return database.transact((changes) => {
      if (this.isOwnedBy(owner)) return;
      for (const table of Object.values(LOCAL_TABLES)) {
        for (const id of database.getRows(table).keys()) changes[table].set(id, null);
      }
      if (mode === 'copy') this.stageCopies(changes);
      replica.stageProgressReset(changes);
      this.stageOwner(changes, owner);
    });
  }

  private stageOwner(changes: ChangeSet, { serverUrl, userId, email }: Owner): void {
    // Only these fields: the argument can be a session, whose token must stay out of the database.
    this.storedOwner.stage(changes, { serverUrl, userId, email });
  }

  /** Adds each visible row again under a new id. */
  private stageCopies(changes: ChangeSet): void {
    const { library, stamper } = this.dependencies;
    for (const group of library.groups) {
      const groupCopy = { ...group, ...stamper.stampNewRow() };
      changes.groups.set(groupCopy.id, groupCopy);
      for (const beacon of library.getBeacons(group.id)) {
        const beaconCopy = { ...beacon, ...stamper.stampNewRow(), groupId: groupCopy.id };
        changes.beacons.set(beaconCopy.id, beaconCopy);
      }
    }
    for (const region of library.regions) {
      const regionCopy = { ...region, ...stamper.stampNewRow() };
      changes.regions.set(regionCopy.id, regionCopy);
    }
  }
}
