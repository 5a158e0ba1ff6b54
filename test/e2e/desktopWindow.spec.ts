import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { SECRET_STORAGE_KEY } from '../../src/platform/desktop/hostProtocol';
import { DesktopInstallation } from '../desktop/support/DesktopInstallation';
import { createGroup, getRow } from './beaconFlows';
import { launchWindow, startWindowCommand } from './desktopSupport/launchWindow';
import { prepareDesktopBuild } from './desktopSupport/openDesktopApp';
import { expect, test } from './support/fixtures';

let installation: DesktopInstallation;

test.beforeEach(async () => {
  installation = await DesktopInstallation.create(await prepareDesktopBuild());
});
test.afterEach(() => installation.remove());

test('saved data survives closing the window and starting again', async ({ user }) => {
  const firstWindow = await launchWindow(installation);
  await createGroup(user, firstWindow);
  await firstWindow.closeWindow();
  expect(await firstWindow.beacon.result).toMatchObject({
    exitCode: 0,
    stderr: expect.stringContaining('The window closed.'),
  });

  const secondWindow = await launchWindow(installation, { port: firstWindow.port });

  await expect(getRow(secondWindow, 'Lobby test')).toBeVisible();
});

test('the secret reaches the window where no other user can read it', async () => {
  const { page, beacon, port } = await launchWindow(installation);

  const secret = await page.evaluate((key) => sessionStorage.getItem(key), SECRET_STORAGE_KEY);
  const commandLines = execFileSync('ps', ['-A', '-ww', '-o', 'args'], { encoding: 'utf8' });
  const [, launchFileUrl] = new RegExp(`--app=(\\S+port-${port}\\S+)`).exec(commandLines);

  expect(secret).toMatch(/^[0-9a-f]{64}$/);
  expect(commandLines.includes(secret)).toBe(false);
  expect(`${page.url()} ${beacon.output.stdout} ${beacon.output.stderr}`).not.toContain(secret);
  expect(statSync(fileURLToPath(launchFileUrl)).mode & 0o777).toBe(0o600);
  expect(statSync(new URL('.', launchFileUrl)).mode & 0o777).toBe(0o700);
});

test('a second launch says that the app is already running', async () => {
  const { beacon, port } = await startWindowCommand(installation, {});
  await beacon.waitForOutput('Opening the app');

  const secondLaunch = await startWindowCommand(installation, { port });

  expect(await secondLaunch.beacon.result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Ble Beacon Simulator is already running: .*\n$/),
  });
});
