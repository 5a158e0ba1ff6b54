import type { RecordingStorage } from '../../core/recording/RecordingStorage';

const STORE_NAME = 'chunks';

function openDatabase(name: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name, 1);
    request.onupgradeneeded = () => {
      request.result.createObjectStore(STORE_NAME, { autoIncrement: true });
    };
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** One IndexedDB record per append. LokiJS would rewrite up to 100 earlier records each time. */
export function createRecordingStorage(name: string): RecordingStorage {
  let database: IDBDatabase | undefined;

  /** Resolves with the result of the request once its transaction has committed. */
  async function runTransaction<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    database ??= await openDatabase(name);
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    async readText() {
      const chunks = await runTransaction((store) => store.getAll());
      return chunks.join('');
    },
    async appendText(text) {
      await runTransaction((store) => store.put(text));
    },
    async clearText() {
      await runTransaction((store) => store.clear());
    },
  };
}
