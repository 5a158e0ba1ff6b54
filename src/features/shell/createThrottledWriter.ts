import { sleep, type Clock } from '../../core/common/Clock';

interface Options<Value> {
  readonly clock: Clock;
  readonly intervalMs: number;
  readonly writeValue: (value: Value) => Promise<void>;
  readonly onError: (error: unknown) => void;
}

/**
 * Returns a function that writes its first value at once and then at most one per `intervalMs`,
 * always ending with the last. Writes never overlap, so slow storage builds no backlog.
 */
export function createThrottledWriter<Value>(options: Options<Value>): (value: Value) => void {
  const { clock, intervalMs, writeValue, onError } = options;
  let pending: { readonly value: Value } | null = null;
  let isWriting = false;

  async function writePendingValues(): Promise<void> {
    isWriting = true;
    while (pending) {
      const { value } = pending;
      pending = null;
      await Promise.all([writeValue(value).catch(onError), sleep(clock, intervalMs)]);
    }
    isWriting = false;
  }

  return (value) => {
    pending = { value };
    if (!isWriting) void writePendingValues();
  };
}
