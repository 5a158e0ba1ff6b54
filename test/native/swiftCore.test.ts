import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

import { LOBBY_UUID } from '../support/testPlatform';
import { createBuildDirectory, runTool } from './support/toolchain';
import {
  createDriver,
  describeTracker,
  ENTER_LOBBY,
  SET_LOBBY_REGION,
  type RunDriver,
} from './support/trackerDriver';

let runDriver: RunDriver;

beforeAll(async () => {
  const directory = await createBuildDirectory();
  await cp('test/native/swift/Package.swift', join(directory, 'Package.swift'));
  await cp('test/native/swift/main.swift', join(directory, 'Sources/main.swift'));
  await cp('modules/beacon/ios/Core', join(directory, 'Sources'), { recursive: true });
  await runTool('swift', ['build', '--package-path', directory, '-Xswiftc', '-warnings-as-errors']);
  // Through `swift run`, because the Swift runtime may exist only in the compiler's own root.
  runDriver = createDriver('swift', ['run', '--package-path', directory, '--skip-build', 'Driver']);
  return () => rm(directory, { recursive: true });
});

describeTracker('ios', (commands) => runDriver(commands));

describe('an exit reported together with a Bluetooth power-on', () => {
  const ENTRY = { type: 'enter', atSeconds: 0 };
  const EXIT = { type: 'exit', atSeconds: 300, major: 1, minor: 7 };

  async function observeAfterReport(commands: string[]) {
    const [observation] = await runDriver([
      SET_LOBBY_REGION,
      ...ENTER_LOBBY,
      'setBluetooth false',
      'wait 300',
      'setBluetooth true',
      'report lobby outside',
      ...commands,
      'expect',
    ]);
    return observation;
  }

  it('starts 30 s of ranging', async () => {
    expect(await observeAfterReport(['wait 29'])).toMatchObject({
      events: [ENTRY],
      lookupUuids: [LOBBY_UUID],
    });
  });

  it('completes with the time of the report if ranging finds nothing', async () => {
    expect(await observeAfterReport(['wait 30'])).toMatchObject({
      states: { lobby: 'outside' },
      events: [ENTRY, EXIT],
      lookupUuids: [],
    });
  });

  it.each(['restart', 'report lobby outside'])('completes once after "%s"', async (command) => {
    const { events } = await observeAfterReport(['wait 10', command, 'wait 20']);
    expect(events).toMatchObject([ENTRY, EXIT]);
  });

  it.each([`hear ${LOBBY_UUID},1,7,-60`, 'report lobby inside', 'setBluetooth false'])(
    'is cancelled by "%s"',
    async (command) => {
      expect(await observeAfterReport(['wait 10', command, 'wait 60'])).toMatchObject({
        states: { lobby: 'inside' },
        events: [ENTRY],
        lookupUuids: [],
      });
    },
  );
});
