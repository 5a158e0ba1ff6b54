import { Database } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import { UserError } from '../../core/common/errors';
import type { Connection } from './Connection';
import type { DatabaseDefinition } from './tableDefinition';

interface Loki {
  readonly persistenceAdapter: { readonly mode?: string };
  readonly collections: { configureOptions(options: { adaptiveBinaryIndices: boolean }): void }[];
  saveDatabase(callback: (failure?: Error | Event) => void): void;
}

function saveDatabase(loki: Loki): Promise<void> {
  return new Promise((resolve, reject) => {
    loki.saveDatabase((failure) => {
      if (!failure) return resolve();
      const error = 'target' in failure ? (failure.target as IDBTransaction).error : failure;
      reject(error ?? new Error('The IndexedDB transaction was aborted'));
    });
  });
}

export async function openConnection(
  dbName: string,
  { schema, migrations, modelClasses }: DatabaseDefinition,
): Promise<Connection> {
  const [database, loki] = await new Promise<[Database, Loki]>((resolve, reject) => {
    const adapter = new LokiJSAdapter({
      dbName,
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      // Autosave confirms a write up to 500 ms before it is stored, and hides failures.
      extraLokiOptions: { autosave: false },
      onSetUpError: reject,
    });
    const database = new Database({ adapter, modelClasses });
    database.adapter
      .unsafeExecute({ loki: (loki: Loki) => resolve([database, loki]) })
      .catch(reject);
  });

  // Without IndexedDB, WatermelonDB falls back to memory and every edit would be lost silently.
  if (loki.persistenceAdapter.mode !== 'incremental') {
    throw new UserError('This browser does not allow the app to store data');
  }
  // An adaptive index costs O(rows) for every changed row, and no query here uses one.
  for (const collection of loki.collections) {
    collection.configureOptions({ adaptiveBinaryIndices: false });
  }
  return { database, persist: () => saveDatabase(loki) };
}
