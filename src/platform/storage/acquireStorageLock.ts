/**
 * Takes a Web Lock that is held until the page unloads. Each tab keeps the whole database in memory,
 * so two open tabs would overwrite each other's edits.
 */
export function acquireStorageLock(name: string, onLocked: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdLock = (): Promise<never> => {
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks
      .request(name, { ifAvailable: true }, (lock) => {
        if (lock) return holdLock();
        onLocked();
        return navigator.locks.request(name, holdLock);
      })
      .catch(reject);
  });
}
