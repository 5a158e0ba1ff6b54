declare module 'lokijs/src/incremental-indexeddb-adapter' {
  export default class IncrementalIndexedDbAdapter {
    /** `result` is the content, null for an empty database, or an `Error` or error event. */
    loadDatabase(databaseName: string, callback: (result: object | null) => void): void;
    deleteDatabase(
      databaseName: string,
      callback: (result: { success: true } | Error) => void,
    ): void;
  }
}
