import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { findFreePort } from '../../dev/server/findFreePort';
import { buildServer } from '../../scripts/buildDistributions';
import { createHttpSyncClient } from '../../src/platform/sync/createHttpSyncClient';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { DOOR_IBEACON } from '../support/testPlatform';
import { createDeployment } from '../sync/support/deployment';
import { signIn } from '../sync/support/Inbox';
import { createGroupRow, FIRST_PULL } from '../sync/support/rows';
import { DesktopInstallation } from './support/DesktopInstallation';
import { LOBBY_ELEMENT_PREFIX } from './support/doorBeacon';
import { spawnNode } from './support/spawnNode';

const DOOR_HEX = `${LOBBY_ELEMENT_PREFIX}00010007c5`;

describe('the desktop directory, outside the checkout', () => {
  let installation: DesktopInstallation;

  beforeAll(async () => {
    installation = await DesktopInstallation.create(join(__dirname, 'support/app'));
  });
  afterAll(() => installation.remove());

  it('runs a command', async () => {
    const { stdout } = await installation.startBeacon(['decode', DOOR_HEX]).result;
    expect(JSON.parse(stdout)).toMatchObject({
      major: DOOR_IBEACON.major,
      minor: DOOR_IBEACON.minor,
    });
  });

  it.each([
    [['--help'], 0],
    [['check', 'missing.json'], 1],
    [['unknown'], 2],
    [['broadcast'], 2],
  ])('exits after %j with %i', async (args, expectedExitCode) => {
    expect((await installation.startBeacon(args).result).exitCode).toBe(expectedExitCode);
  });

  it('ends quietly when its reader closes the pipe', async () => {
    const { child, result } = installation.startBeacon(['decode']);
    await once(child.stdout.destroy(), 'close');
    child.stdin.write(`${DOOR_HEX}\n`);
    expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it.each([
    ['darwin', 'arm64', 'advertise.swift'],
    ['win32', 'x64', 'advertise.ps1'],
  ])('holds noble, its binary and the helper for %s on %s', async (platform, arch, helperName) => {
    const script = `require('@stoprocent/noble/lib/resolve-bindings');
      require('node-gyp-build').resolve('node_modules/@stoprocent/noble')`;
    const env = { npm_config_platform: platform, npm_config_arch: arch };
    const { stdout } = await spawnNode(['--print', script], { cwd: installation.directory, env })
      .result;
    expect(stdout).toContain(`prebuilds/${platform}-`);
    expect(existsSync(join(installation.directory, 'lib/helpers', helperName))).toBe(true);
  });
});

describe('the server directory, outside the checkout', () => {
  it('syncs a row', async () => {
    const directory = createTemporaryDirectory();
    await buildServer(join(directory, 'built'));
    await rename(join(directory, 'built'), join(directory, 'moved'));
    const deployment = await createDeployment();
    onTestFinished(() => deployment.close());
    const port = await findFreePort();
    const env = { ...deployment.variables, PORT: `${port}` };
    const server = spawnNode(['server.mjs'], { cwd: join(directory, 'moved'), env });
    onTestFinished(() => server.stop());
    await server.waitForOutput('Server listening');
    const client = createHttpSyncClient(`http://127.0.0.1:${port}`, fetch);
    const { token } = await signIn(client, deployment.inbox);
    const row = createGroupRow();

    await client.push(token, [row]);

    expect((await client.pull(token, FIRST_PULL)).rows).toEqual([row]);
  });
});
