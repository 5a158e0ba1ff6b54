import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { homedir, tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { getProfileDirectory } from '../../desktop/window/dataDirectories';
import { findChromium } from '../../desktop/window/findChromium';
import { launchBrowser } from '../../desktop/window/launchBrowser';
import { waitForWindowClose } from '../../desktop/window/waitForWindowClose';
import { UserError } from '../../src/core/common/errors';
import { systemClock } from '../../src/platform/systemClock';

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
  it('passes an app URL without dots, so that Chromium restores the window bounds', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'beacon-browser-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const browserPath = join(directory, 'browser');
    await writeFile(browserPath, '#!/bin/sh\nprintf %s "$1" >"$0-argument"', { mode: 0o755 });
    const profileDirectory = join(directory, '.local');

    const browser = await launchBrowser({ browserPath, profileDirectory, launchUrl: '' });
    await browser.exited;

    expect(await readFile(`${browserPath}-argument`, 'utf8')).toMatch(/^--app=file:[^.]+$/);
  });
});

describe('waitForWindowClose', () => {
  let clientCount: number;
  let outcome: string;
  let exitBrowser: (failure: UserError | null) => void;

  async function holdClientCount(count: number, durationMs: number) {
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
    await holdClientCount(1, 1_000);
    await holdClientCount(0, 5_000);
    await holdClientCount(1, 200_000);
    expect(outcome).toBe('waiting');
  });

  it('ends when the browser outlives its window', async () => {
    await holdClientCount(1, 1_000);
    await holdClientCount(0, 15_000);
    expect(outcome).toBe('closed');
  });

  it('ends at once when the browser exits with its window', async () => {
    await holdClientCount(1, 1_000);
    exitBrowser(null);
    await holdClientCount(0, 250);
    expect(outcome).toBe('closed');
  });

  it('keeps waiting when an earlier browser process opens the window', async () => {
    exitBrowser(null);
    await holdClientCount(0, 5_000);
    await holdClientCount(1, 200_000);
    expect(outcome).toBe('waiting');
  });

  it("rejects with the browser's failure", async () => {
    exitBrowser(new UserError('No display'));
    await holdClientCount(0, 0);
    expect(outcome).toBe('No display');
  });

  it('rejects when no window ever connects', async () => {
    await holdClientCount(0, 120_000);
    expect(outcome).toBe('The window did not open');
  });
});
