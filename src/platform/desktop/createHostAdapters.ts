import { UserError } from '../../core/common/errors';
import type { Platform } from '../../core/Platform';
import type { TokenStore } from '../../core/sync/SyncPlatform';
import { systemClock } from '../systemClock';
import { HOST_PATHS, SECRET_STORAGE_KEY } from './hostProtocol';
import { RemoteRadio } from './RemoteRadio';

interface HostAdapters extends Pick<Platform, 'radio' | 'systemSettings'> {
  readonly tokenStore: TokenStore;
}

const START_COMMANDS = '"npm run desktop" or "node beacon.mjs"';
const NO_HOST_DETAIL = `A browser can neither send nor hear beacons. Start the desktop app with ${START_COMMANDS}.`;
const HOST_STOPPED_DETAIL = `The program that runs the radio has stopped. Close this window and start it again with ${START_COMMANDS}.`;
const RADIO_OPTIONS = {
  capabilities: { hasRawFrames: true, runsInBackground: true },
  clock: systemClock,
};

function createConnectedAdapters(secret: string): HostAdapters {
  async function requestHost(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(path, {
      method,
      headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }).catch(() => null);
    // A 401 comes from the host of a later launch, which has a new secret.
    if (!response || response.status === 401) {
      throw new UserError('This window is disconnected', { detail: HOST_STOPPED_DETAIL });
    }
    if (!response.ok) throw new UserError(((await response.json()) as Error).message);
    return response;
  }

  return {
    radio: new RemoteRadio({
      ...RADIO_OPTIONS,
      openSocket: () => new WebSocket(`ws://${location.host}${HOST_PATHS.radio}`, secret),
      disconnectedDetail: HOST_STOPPED_DETAIL,
    }),
    systemSettings: {
      async openPage(blocker) {
        await requestHost('POST', HOST_PATHS.systemSettings, { blocker });
      },
    },
    tokenStore: {
      async readToken() {
        const response = await requestHost('GET', HOST_PATHS.token);
        return ((await response.json()) as { token: string | null }).token;
      },
      async writeToken(token) {
        await requestHost('PUT', HOST_PATHS.token, { token });
      },
    },
  };
}

function createStandaloneAdapters(): HostAdapters {
  let storedToken: string | null = null;
  return {
    radio: new RemoteRadio({
      ...RADIO_OPTIONS,
      openSocket: null,
      disconnectedDetail: NO_HOST_DETAIL,
    }),
    systemSettings: {
      openPage: () => Promise.reject(new UserError('A browser cannot open the system settings')),
    },
    tokenStore: {
      readToken: async () => storedToken,
      async writeToken(token) {
        storedToken = token;
      },
    },
  };
}

/** Returns the adapters that the desktop host backs, or their limited form in a plain browser tab. */
export function createHostAdapters(): HostAdapters {
  const secret = sessionStorage.getItem(SECRET_STORAGE_KEY);
  return secret ? createConnectedAdapters(secret) : createStandaloneAdapters();
}
