import { z } from 'zod';

import type { CoreServices } from '../createCoreServices';
import type { ChangeSet } from '../storage/Storage';
import { StoredValue } from '../storage/StoredValue';
import { LOCAL_TABLES, type LocalRow } from './localRows';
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
  claimLibrary(claimant: Owner): Promise<Owner> {
    const { database, library, replica } = this.dependencies;
    // Inside the transaction, the check sees an edit or an import that was still being saved.
    return database.transact((changes) => {
      if (!this.owner) {
        this.stageFirstOwner(changes, claimant);
      } else if (library.rowCount === 0 && replica.outbox.unsentCount === 0) {
        this.stageTransfer(changes, claimant, 'replace');
      } else {
        return this.owner;
      }
      return claimant;
    });
  }

  transferLibrary(owner: Owner, mode: TransferMode): Promise<void> {
    const { database } = this.dependencies;
    return database.transact((changes) => this.stageTransfer(changes, owner, mode));
  }

  /** No server knows an unowned library's rows, so its tombstones would only use up the quota. */
  private stageFirstOwner(changes: ChangeSet, owner: Owner): void {
    this.stageRemovals(changes, (row) => row.deleted);
    this.stageOwner(changes, owner);
  }

  private stageTransfer(changes: ChangeSet, owner: Owner, mode: TransferMode): void {
    if (this.isOwnedBy(owner)) return;
    this.stageRemovals(changes, () => true);
    if (mode === 'copy') this.stageCopies(changes);
    this.dependencies.replica.stageProgressReset(changes);
    this.stageOwner(changes, owner);
  }

  private stageRemovals(changes: ChangeSet, matches: (row: LocalRow) => boolean): void {
    for (const table of Object.values(LOCAL_TABLES)) {
      for (const row of this.dependencies.database.getRows(table).values()) {
        if (matches(row)) changes[table].set(row.id, null);
      }
    }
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
