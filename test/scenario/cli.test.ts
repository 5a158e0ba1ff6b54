import { Readable } from 'node:stream';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { UserError } from '../../src/core/common/errors';
import { runCliToEnd, startCli } from '../desktop/support/startCli';
import { FakeRadio } from '../support/FakeRadio';
import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../support/testPlatform';
import { createFileText, DOOR, TILL, WALK } from './support';

describe('check', () => {
  test('prints a scenario normalized', async () => {
    const beacon = { ...DOOR, proximityUuid: `{${LOBBY_UUID.toLowerCase()}}` };
    const stdin = `\uFEFF${createFileText({ steps: [{ beacon, seconds: 5 }] })}\r\n`;
    const { stdout } = await runCliToEnd(['check', '-'], { stdin });
    expect(JSON.parse(stdout)).toEqual(
      JSON.parse(createFileText({ repeat: 1, steps: [{ seconds: 5, beacon: DOOR }] })),
    );
  });

  test('prints an export normalized, also when a name is the scenario format', async () => {
    const groups = [{ ...LOBBY_GROUP, name: 'beacon-scenario', beacons: [DOOR_BEACON] }];
    const file = { format: 'beacon-groups', version: 1, groups };
    const { stdout } = await runCliToEnd(['check', '-'], {
      stdin: JSON.stringify({ ...file, steps: [] }),
    });
    expect(JSON.parse(stdout)).toEqual(file);
  });

  test.each([
    [createFileText({ steps: [{ seconds: 0 }] }), 'Not a valid scenario: Step 1, seconds is 0.'],
    [createFileText(WALK).slice(0, 70), 'Not a valid scenario: The text is not JSON'],
    [createFileText({ ...WALK, format: 'scenario' }), 'must be "beacon-scenario"'],
    ['{', 'Not a valid beacon export'],
  ])('refuses bad file %# on standard error', async (stdin, expectedMessage) => {
    expect(await runCliToEnd(['check', '-'], { stdin })).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedMessage),
    });
  });

  test('names a file that is missing', async () => {
    const { stderr } = await runCliToEnd(['check', 'examples/missing.json']);
    expect(stderr).toContain('examples/missing.json');
  });

  test('stops reading endless input at 25 MB', async () => {
    const stdin = new Readable({ read: () => void stdin.push(Buffer.alloc(1_000_000)) });
    expect((await runCliToEnd(['check', '-'], { stdin })).stderr).toBe(
      'The file is larger than 25 MB\n',
    );
  });
});

describe('play', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  /** Resolves when the first advertisement is requested. */
  async function startPlay(args, { latencyMs = 0, isTTY = false } = {}) {
    const radio = Object.assign(new FakeRadio({ runsInBackground: true }), { latencyMs });
    const advertise = radio.advertise.bind(radio);
    const cli = startCli(['play', '-', ...args], { stdin: createFileText(WALK), radio, isTTY });
    await new Promise((resolve) => {
      radio.advertise = (beacon) => {
        resolve(beacon);
        return advertise(beacon);
      };
    });
    return cli;
  }

  test('--json prints one line per step, and nothing else', async () => {
    const { result } = await startPlay(['--json'], { latencyMs: 200, isTTY: true });
    await vi.advanceTimersByTimeAsync(45_000);
    const { exitCode, stdout } = await result;

    expect(exitCode).toBe(0);
    expect(
      stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toMatchObject([
      { step: 1, round: 1, scheduledMs: 0, elapsedMs: 200, seconds: 10, beacon: DOOR },
      { step: 2, round: 1, scheduledMs: 10_000, elapsedMs: 10_200, seconds: 20, beacon: null },
      { step: 3, round: 1, scheduledMs: 30_000, elapsedMs: 30_200, seconds: 10, beacon: TILL },
    ]);
  });

  test('a line is not printed before the radio confirms', async () => {
    const { output } = await startPlay(['--json'], { latencyMs: 200 });
    await vi.advanceTimersByTimeAsync(199);
    expect(output.stdout).toBe('');
  });

  test.each([true, false])('the progress line is drawn only on a terminal (%s)', async (isTTY) => {
    const { output } = await startPlay([], { isTTY });
    await vi.advanceTimersByTimeAsync(4_100);
    expect(output.stderr.includes('0:06 left, 0:36 in all')).toBe(isTTY);
  });

  test('Ctrl-C ends off the air with exit code 0', async () => {
    const { radio, requestStop, result } = await startPlay([]);
    requestStop();
    expect(await result).toMatchObject({
      exitCode: 0,
      stderr: expect.stringMatching(/Stopped\.\n$/),
    });
    expect([radio.advertisedBeacon, vi.getTimerCount()]).toEqual([null, 0]);
  });

  test('Bluetooth off during silence fails with the reason', async () => {
    const { radio, result } = await startPlay([]);
    await vi.advanceTimersByTimeAsync(15_000);
    radio.setStatus({ bluetooth: 'off' });
    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Bluetooth is off'),
    });
  });

  test('a refused advertisement fails with the reason', async () => {
    const { radio, result } = await startPlay([]);
    await vi.advanceTimersByTimeAsync(15_000);
    radio.advertiseError = new UserError('Too many advertisers');
    await vi.advanceTimersByTimeAsync(20_000);
    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Too many advertisers'),
    });
  });
});
