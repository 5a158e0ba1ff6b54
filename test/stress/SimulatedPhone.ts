import { Emitter } from '../../src/core/common/Emitter';
import { createAppServices, type AppServices } from '../../src/core/createAppServices';
import type { PhoneState } from '../../src/core/watch/messages';
import { FakeRegionMonitor } from '../monitoring/FakeRegionMonitor';
import { FakeRadio } from '../support/FakeRadio';
import { MemoryStorage } from '../support/MemoryStorage';
import { createTestPlatform, FakeLifecycle } from '../support/testPlatform';
import { FakeNetwork } from '../sync/support/FakeNetwork';
import { EMAIL, SERVER_URL } from '../sync/support/Simulation';

/** The whole core on test doubles. Storage, the token and the network outlive a process. */
export class SimulatedPhone {
  services: AppServices;
  radio: FakeRadio;
  lifecycle: FakeLifecycle;
  watchState: PhoneState | null = null;
  sendWatchCommand: (message: string) => Promise<string>;

  readonly storage = new MemoryStorage();
  readonly network: FakeNetwork;
  private readonly tokenStore = createTestPlatform().syncPlatform.tokenStore;
  private readonly environment;
  private process = { isRunning: false };

  constructor(environment: { clock; random; backend }) {
    this.environment = environment;
    this.network = new FakeNetwork(environment.clock);
  }

  /** Kills the running process, if there is one, and starts a new one. */
  async launchApp() {
    const { clock, random, backend } = this.environment;
    this.process.isRunning = false;
    const process = (this.process = { isRunning: true });
    const guardCallback = (callback) => () => process.isRunning && callback();
    this.radio = new FakeRadio();
    this.lifecycle = new FakeLifecycle();

    this.services = await createAppServices(
      createTestPlatform({
        random,
        radio: this.radio,
        lifecycle: this.lifecycle,
        regionMonitor: new FakeRegionMonitor(),
        watchLink: this.createWatchLink(process),
        clock: {
          ...clock,
          setTimeout: (callback, delayMs) => clock.setTimeout(guardCallback(callback), delayMs),
          setInterval: (callback, delayMs) => clock.setInterval(guardCallback(callback), delayMs),
        },
        storage: {
          readTable: (table) => this.storage.readTable(table),
          commit: (changes) =>
            process.isRunning ? this.storage.commit(changes) : new Promise(() => undefined),
        },
        syncPlatform: {
          tokenStore: this.tokenStore,
          defaultServerUrl: null,
          onReconnect: (listener) => this.network.onReconnect(guardCallback(listener)),
          createClient: (serverUrl) => this.network.wrapClient(serverUrl, backend.client),
        },
      }),
    );
  }

  async signIn() {
    const { account } = this.services;
    await account.requestSignInCode({ serverUrl: SERVER_URL, email: EMAIL });
    await account.signIn(this.environment.backend.inbox.getLastCode(EMAIL));
  }

  private createWatchLink(process) {
    return {
      getStatus: async () => ({ isAppInstalled: true, isReachable: true }),
      onStatusChange: new Emitter().subscribe,
      publishState: async (message) => {
        if (process.isRunning) this.watchState = JSON.parse(message);
      },
      onCommand: (handler) => {
        this.sendWatchCommand = handler;
        return () => undefined;
      },
    };
  }
}
