import { readFile, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { getProfileDirectory } from '../../desktop/window/dataDirectories';
import { findChromium } from '../../desktop/window/findChromium';
import { launchBrowser } from '../../desktop/window/launchBrowser';
import { waitForWindowClose } from '../../desktop/window/waitForWindowClose';
import { UserError } from '../../src/core/common/errors';
import { systemClock } from '../../src/platform/systemClock';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';

describe('findChromium', () => {
  it('prefers CHROMIUM_PATH', () => {
    expect(findChromium({ ...process.env, CHROMIUM_PATH: process.execPath })).toBe(
      process.execPath,
    );
  });

  it('names a CHROMIUM_PATH that is not a program', () => {
    expect(() => findChromium({ ...process.env, CHROMIUM_PATH: __dirname })).toThrow(
      expect.objectContaining({ detail: expect.stringContaining(__dirname) }),
    );
  });
});

describe('getProfileDirectory', () => {
  it.each([
    ['/snap/bin/chromium', 'snap/chromium/common'],
    ['/var/lib/flatpak/exports/bin/org.chromium.Chromium', '.var/app/org.chromium.Chromium/data'],
  ])('keeps the profile inside the sandbox of %s', (browserPath, expectedRoot) => {
    expect(getProfileDirectory('port-47821', browserPath)).toBe(
      join(homedir(), expectedRoot, 'ble-beacon-simulator/port-47821/profile'),
    );
  });
});

describe('launchBrowser', () => {
  let directory: string;
  const getPath = (name: string) => join(directory, name);
  const getPreferencesPath = () => getPath('.profile/Default/Preferences');

  async function runBrowser() {
    const paths = { browserPath: getPath('browser'), profileDirectory: getPath('.profile') };
    const browser = await launchBrowser({ ...paths, launchUrl: '' });
    await browser.exited;
  }

  beforeEach(async () => {
    directory = createTemporaryDirectory();
    const script = '#!/bin/sh\nprintf %s "$1" >"$0-argument"';
    await writeFile(getPath('browser'), script, { mode: 0o755 });
  });

  it('passes an app URL without dots, so that Chromium restores the window bounds', async () => {
    await runBrowser();
    expect(await readFile(getPath('browser-argument'), 'utf8')).toMatch(/^--app=file:[^.]+$/);
  });

  it('enables the save dialog in a new profile', async () => {
    await runBrowser();
    const preferences = JSON.parse(await readFile(getPreferencesPath(), 'utf8'));
    expect(preferences.download.prompt_for_download).toBe(true);
  });

  it('keeps the preferences of an existing profile', async () => {
    await runBrowser();
    await writeFile(getPreferencesPath(), '{}');
    await runBrowser();
    expect(await readFile(getPreferencesPath(), 'utf8')).toBe('{}');
  });
});

describe('waitForWindowClose', () => {
  let clientCount: number;
  let outcome: string;
  let exitBrowser: (failure: UserError | null) => void;

  async function advanceWithClientCount(count: number, durationMs: number) {
    clientCount = count;
    await vi.advanceTimersByTimeAsync(durationMs);
  }

  beforeEach(() => {
    vi.useFakeTimers();
    outcome = 'waiting';
    waitForWindowClose({
      host: { getClientCount: () => clientCount },
      browser: { exited: new Promise((resolve) => (exitBrowser = resolve)) },
      clock: systemClock,
      stopRequested: new Promise(() => undefined),
    }).then(
      () => (outcome = 'closed'),
      (error) => (outcome = error.message),
    );
  });
  afterEach(() => vi.useRealTimers());

  it('keeps waiting through a reload', async () => {
    await advanceWithClientCount(1, 1_000);
    await advanceWithClientCount(0, 5_000);
    await advanceWithClientCount(1, 200_000);
    expect(outcome).toBe('waiting');
  });

  it('ends when the browser outlives its window', async () => {
    await advanceWithClientCount(1, 1_000);
    await advanceWithClientCount(0, 15_000);
    expect(outcome).toBe('closed');
  });

  it('ends at once when the browser exits with its window', async () => {
    await advanceWithClientCount(1, 1_000);
    exitBrowser(null);
    await advanceWithClientCount(0, 250);
    expect(outcome).toBe('closed');
  });

  it('keeps waiting when an earlier browser process opens the window', async () => {
    exitBrowser(null);
    await advanceWithClientCount(0, 5_000);
    await advanceWithClientCount(1, 200_000);
    expect(outcome).toBe('waiting');
  });

  it("rejects with the browser's failure", async () => {
    exitBrowser(new UserError('No display'));
    await advanceWithClientCount(0, 0);
    expect(outcome).toBe('No display');
  });

  it('omits the start-up remedy when the browser crashes later', async () => {
    await advanceWithClientCount(1, 1_000);
    exitBrowser(new UserError('No display'));
    await advanceWithClientCount(0, 0);
    expect(outcome).toBe('The window closed unexpectedly.');
  });

  it('rejects when no window ever connects', async () => {
    await advanceWithClientCount(0, 120_000);
    expect(outcome).toBe('The window did not open');
  });
});
