// The entry point of `npm run dev:beacon`: the real command line, on the air of a running lab.
import { WebSocket } from 'ws';

import { runCli } from '../desktop/cli/runCli';
import { RemoteRadio } from '../src/platform/desktop/RemoteRadio';
import { systemClock } from '../src/platform/systemClock';
import { RADIO_PATH } from './protocol';
import { getLabPort } from './server/getLabPort';
import { DEVICE_PROFILES } from './system/deviceKinds';

void runCli(async () => {
  const origin = `http://127.0.0.1:${getLabPort()}`;
  return new RemoteRadio({
    capabilities: DEVICE_PROFILES.desktop.capabilities,
    clock: systemClock,
    openSocket: () => new WebSocket(`${origin}${RADIO_PATH}`, { origin }),
    disconnectedDetail: `No lab is running at ${origin}. Start it with "npm run dev", or set PORT.`,
  });
});
