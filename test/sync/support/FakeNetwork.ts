import { sleep, type Clock } from '../../../src/core/common/Clock';
import { Emitter } from '../../../src/core/common/Emitter';
import { SyncError, type SyncClient } from '../../../src/core/sync/SyncClient';

interface RecordedCall {
  readonly serverUrl: string;
  readonly method: keyof SyncClient;
  readonly parameters: unknown[];
  readonly startedAtMs: number;
}

export function createNetworkError() {
  return new SyncError('unavailable', 'Could not reach the server');
}

/** One device's connection. It records every call, and delays or fails calls on demand. */
export class FakeNetwork {
  readonly calls: RecordedCall[] = [];
  requestDelayMs = 0;
  responseDelayMs = 0;
  /** While true, the server applies each push and the device receives an error. */
  dropsPushResponses = false;
  /** Returns the error with which a call fails before it reaches the server, if any. */
  getCallError: (call: RecordedCall) => Error | null = () => null;

  private isOffline = false;
  private readonly clock: Clock;
  private readonly reconnects = new Emitter();
  readonly onReconnect = this.reconnects.subscribe;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    if (!isOffline) this.reconnects.emit();
  }

  listCalls(method: keyof SyncClient) {
    return this.calls.filter((call) => call.method === method);
  }

  wrapClient(serverUrl: string, client: SyncClient): SyncClient {
    const methods = Object.keys(client).map((method: keyof SyncClient) => [
      method,
      (...parameters: unknown[]) => {
        const call = { serverUrl, method, parameters, startedAtMs: this.clock.getMonotonicMs() };
        return this.sendCall(call, () => Reflect.apply(client[method], client, parameters));
      },
    ]);
    return Object.fromEntries(methods);
  }

  private async sendCall(call: RecordedCall, callServer: () => Promise<unknown>) {
    const { requestDelayMs, responseDelayMs } = this;
    this.calls.push(call);
    const error = this.isOffline ? createNetworkError() : this.getCallError(call);
    if (error) throw error;
    if (requestDelayMs > 0) await sleep(this.clock, requestDelayMs);
    const response = await callServer().finally(
      () => responseDelayMs > 0 && sleep(this.clock, responseDelayMs),
    );
    if (this.isOffline || (call.method === 'push' && this.dropsPushResponses)) {
      throw createNetworkError();
    }
    return response;
  }
}
