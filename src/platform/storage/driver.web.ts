import { Database } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import type { Connection } from './Connection';
import { GuardedIndexedDbAdapter, unwrapErrorEvent } from './GuardedIndexedDbAdapter';
import type { DatabaseDefinition } from './tableDefinition';

interface Loki {
  readonly collections: { configureOptions(options: { adaptiveBinaryIndices: boolean }): void }[];
  saveDatabase(callback: (failure?: Error | Event) => void): void;
}

function openDatabase(
  dbName: string,
  { schema, migrations, modelClasses }: DatabaseDefinition,
): Promise<{ database: Database; loki: Loki }> {
  // Autosave confirms a write up to 500 ms before it is stored, and hides failures.
  const extraLokiOptions = { autosave: false, adapter: new GuardedIndexedDbAdapter() };
  return new Promise((resolve, reject) => {
    const adapter = new LokiJSAdapter({
      dbName,
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions,
      onSetUpError: reject,
    });
    const database = new Database({ adapter, modelClasses });
    database.adapter
      .unsafeExecute({ loki: (loki: Loki) => resolve({ database, loki }) })
      .catch(reject);
  });
}

function saveDatabase(loki: Loki): Promise<void> {
  return new Promise((resolve, reject) => {
    loki.saveDatabase((failure) => (failure ? reject(unwrapErrorEvent(failure)) : resolve()));
  });
}

/** LokiJS splices an array for each removal, so clearing a table from its start costs O(rows²). */
function reverseRemovals(operations: readonly BatchOperation[]): BatchOperation[] {
  const writes = operations.filter(([type]) => type !== 'destroyPermanently');
  const removals = operations.filter(([type]) => type === 'destroyPermanently');
  return [...removals.reverse(), ...writes];
}

export async function openConnection(
  dbName: string,
  definition: DatabaseDefinition,
): Promise<Connection> {
  const { database, loki } = await openDatabase(dbName, definition);
  // An adaptive index costs O(rows) for every changed row, and no query here uses one.
  for (const collection of loki.collections) {
    collection.configureOptions({ adaptiveBinaryIndices: false });
  }

  let hasUnsavedChanges = false;
  return {
    database,
    async commit(operations) {
      hasUnsavedChanges = true;
      await database.adapter.batch(reverseRemovals(operations));
      await saveDatabase(loki);
      hasUnsavedChanges = false;
    },
    isBroken: () => hasUnsavedChanges,
  };
}
