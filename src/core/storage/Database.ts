import { createAtom, runInAction } from 'mobx';

import { Emitter } from '../common/Emitter';
import { describeError, UserError } from '../common/errors';
import { SerialQueue } from '../common/SerialQueue';
import {
  createChangeSet,
  TABLE_NAMES,
  type ChangeSet,
  type RowTypes,
  type Storage,
  type TableName,
} from './Storage';

/** Observable as a whole: one MobX atom per table costs nothing per row. */
class Table<Row extends { readonly id: string }> {
  private readonly atom = createAtom('Table');
  private readonly rowsById = new Map<string, Row>();

  get rows(): ReadonlyMap<string, Row> {
    this.atom.reportObserved();
    return this.rowsById;
  }

  applyChanges(changes: ReadonlyMap<string, Row | null>): void {
    if (changes.size === 0) return;
    for (const [id, row] of changes) {
      if (row) this.rowsById.set(id, row);
      else this.rowsById.delete(id);
    }
    this.atom.reportChanged();
  }
}

/** An observable in-memory mirror of `Storage`. It exposes only rows that are already durable. */
export class Database {
  private readonly storage: Storage;
  private readonly queue = new SerialQueue();
  private readonly commits = new Emitter<ChangeSet>();
  private readonly tables: { readonly [T in TableName]: Table<RowTypes[T]> } = {
    groups: new Table(),
    beacons: new Table(),
    regions: new Table(),
    scenarios: new Table(),
    values: new Table(),
  };

  readonly onCommit = this.commits.subscribe;

  static async open(storage: Storage): Promise<Database> {
    const database = new Database(storage);
    await Promise.all(TABLE_NAMES.map((table) => database.loadTable(table)));
    return database;
  }

  private constructor(storage: Storage) {
    this.storage = storage;
  }

  /** Returns all rows by id, tombstones included. Rows are immutable. */
  getRows<T extends TableName>(table: T): ReadonlyMap<string, RowTypes[T]> {
    return this.tables[table].rows;
  }

  /**
   * Calls `buildChanges` once all earlier transactions have settled, so that its reads and checks
   * see current data, then commits its changes atomically. If it throws, nothing changes.
   */
  transact<Result>(buildChanges: (changes: ChangeSet) => Result): Promise<Result> {
    return this.queue.run(async () => {
      const changes = createChangeSet();
      const result = buildChanges(changes);
      if (TABLE_NAMES.some((table) => changes[table].size > 0)) await this.commit(changes);
      return result;
    });
  }

  private async commit(changes: ChangeSet): Promise<void> {
    try {
      await this.storage.commit(changes);
    } catch (cause) {
      throw new UserError('Could not save', {
        detail: `Nothing was changed. Check this device’s free space and try again. (${describeError(cause)})`,
        cause,
      });
    }
    runInAction(() => {
      for (const table of TABLE_NAMES) this.applyTableChanges(table, changes);
      this.commits.emit(changes);
    });
  }

  private applyTableChanges<T extends TableName>(table: T, changes: ChangeSet): void {
    this.tables[table].applyChanges(changes[table]);
  }

  private async loadTable<T extends TableName>(table: T): Promise<void> {
    const rows = await this.storage.readTable(table);
    this.tables[table].applyChanges(new Map(rows.map((row) => [row.id, row])));
  }
}
