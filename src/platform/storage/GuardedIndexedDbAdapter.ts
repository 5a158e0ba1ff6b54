import IncrementalIndexedDbAdapter from 'lokijs/src/incremental-indexeddb-adapter';

import { createNewerVersionError } from './Connection';

/** LokiJS reports most IndexedDB failures as the error event itself. */
export function unwrapErrorEvent<Result extends object>(result: Result | Event): Result | Error {
  if (!('target' in result)) return result;
  const { error } = result.target as IDBRequest | IDBTransaction;
  return new Error(error?.message || error?.name || 'The IndexedDB transaction was aborted');
}

/** LokiJS's IndexedDB persistence, without the two paths on which WatermelonDB erases its content. */
export class GuardedIndexedDbAdapter extends IncrementalIndexedDbAdapter {
  private isEmpty = false;

  /** LokiJS would load an error event as a database without tables, which WatermelonDB resets. */
  override loadDatabase(databaseName: string, callback: (result: object | null) => void): void {
    super.loadDatabase(databaseName, (result) => {
      this.isEmpty = result === null;
      callback(result && unwrapErrorEvent(result));
    });
  }

  /** WatermelonDB calls this for an empty database, and for one with a newer schema version. */
  override deleteDatabase(
    _databaseName: string,
    callback: (result: { success: true } | Error) => void,
  ): void {
    callback(this.isEmpty ? { success: true } : createNewerVersionError());
  }
}
