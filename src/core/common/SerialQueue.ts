/** Runs asynchronous tasks one at a time, in submission order. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  run<T>(task: () => Promise<T>): Promise<T> {
    const result = this.tail.then(task);
    // The submitter receives the rejection through `result`; it must not block later tasks.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
