import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

import { createIntegerSchema, fromIntegerText } from '../../src/core/beacon/fields';
import type { TokenStore } from '../../src/core/sync/SyncPlatform';
import type { CliContext } from '../cli/CliContext';
import { parseOptions } from '../cli/parseOptions';
import { startHost } from '../host/startHost';
import { createKeychainEntry } from '../system/keychains';
import { systemSettings } from '../system/systemSettings';
import { SystemTokenStore } from '../system/SystemTokenStore';
import { getHostDirectory, getProfileDirectory } from './dataDirectories';
import { findChromium } from './findChromium';
import { launchBrowser } from './launchBrowser';
import { waitForWindowClose } from './waitForWindowClose';

const optionsSchema = z.object({
  port: fromIntegerText(createIntegerSchema(1_024, 65_535)),
  adapter: z.string().optional(),
});

async function openTokenStore(instanceName: string): Promise<TokenStore> {
  const directory = getHostDirectory(instanceName);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return new SystemTokenStore(createKeychainEntry(instanceName), join(directory, 'sync-token'));
}

/** Runs the desktop app until its window closes or a stop is requested. */
export async function runWindow(
  context: CliContext,
  options: unknown,
  getAppDirectory: () => Promise<string>,
): Promise<void> {
  const { port, adapter } = parseOptions(optionsSchema, options);
  // Browser storage belongs to an origin, so the profile and the token belong to a port too.
  const instanceName = `port-${port}`;
  const browserPath = findChromium();
  const profileDirectory = getProfileDirectory(instanceName, browserPath);
  const appDirectory = await getAppDirectory();
  const tokenStore = await openTokenStore(instanceName);

  const stopRequested = context.waitForStop();
  const resources: { close(): Promise<void> }[] = [];
  try {
    const radio = await context.openRadio({ adapter });
    resources.push(radio);
    const host = await startHost({
      device: { radio, tokenStore, systemSettings },
      appDirectory,
      port,
    });
    resources.push(host);
    const browser = await launchBrowser({
      browserPath,
      profileDirectory,
      launchUrl: host.launchUrl,
    });
    resources.push(browser);

    context.stderr.write(
      `Opening the app from ${host.origin}. Close its window or press Ctrl-C to stop.\n`,
    );
    await waitForWindowClose({ host, browser, clock: context.clock, stopRequested });
  } finally {
    for (const resource of resources.reverse()) await resource.close();
  }
  context.stderr.write('The window closed. Nothing is broadcasting.\n');
}
