import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

import { LOBBY_UUID } from '../support/testPlatform';
import { describeAndroidMonitor } from './kotlin/describeAndroidMonitor';
import { listSourceFiles } from './support/sourceFiles';
import { createBuildDirectory, runTool } from './support/toolchain';
import { createDriver, describeTracker, type RunDriver } from './support/trackerDriver';

/** React Native 0.86 builds with Kotlin 2.1. */
const COMPILER_OPTIONS = ['-language-version', '2.1', '-api-version', '2.1', '-Werror'];
const UUID_HEX = 'e2c56db5dffb48d2b060d0f5a71096e0';
const DOOR_ELEMENT = `1aff4c000215${UUID_HEX}00010007c5`;

let runDriver: RunDriver;

beforeAll(async () => {
  const buildDirectory = await createBuildDirectory();
  const jar = join(buildDirectory, 'driver.jar');
  const files = [
    ...listSourceFiles('modules/beacon/android/*/core/*.kt'),
    ...listSourceFiles('test/native/kotlin/*.kt'),
  ];
  await runTool('kotlinc', [...COMPILER_OPTIONS, ...files, '-include-runtime', '-d', jar]);
  runDriver = createDriver('java', [
    '-Dfile.encoding=UTF-8',
    '-Dstdout.encoding=UTF-8',
    '-jar',
    jar,
  ]);
  return () => rm(buildDirectory, { recursive: true });
});

describeTracker('android', (commands) => runDriver(commands));
describeAndroidMonitor((commands) => runDriver(commands));

describe('parseSighting', () => {
  it.each([
    ['no flags and a high major', `1aff4c000215${UUID_HEX}d2182c14ce`, '53784/11284'],
    ['a trailing battery byte', `0201061bff4c000215${UUID_HEX}00010001bb4e`, '1/1'],
    ['a later manufacturer element', `${DOOR_ELEMENT}05ff4c001005`, '1/7'],
    ['an earlier manufacturer element', `05ff4c001005${DOOR_ELEMENT}`, '1/7'],
    ['zero padding', `${DOOR_ELEMENT}00000000`, '1/7'],
  ])('reads a record with %s', async (_name, record, expectedPair) => {
    expect(await runDriver([`parseRecord ${record}`])).toEqual([`${LOBBY_UUID} ${expectedPair}`]);
  });

  it('keeps the leading zeros and the byte order of a UUID', async () => {
    const record = '1aff4c000215000102030405060708090a0b0c0d0e0f00000001c5';

    expect(await runDriver([`parseRecord ${record}`])).toEqual([
      '00010203-0405-0607-0809-0A0B0C0D0E0F 0/1',
    ]);
  });

  it.each([
    ['a short element', `02010615ff4c000215${UUID_HEX}`],
    ['a length beyond the record', `ffff4c000215${UUID_HEX}00010007c5`],
    ['another company id', `0201041aff59000215${UUID_HEX}01020304c3`],
    ['an empty record', ''],
  ])('returns null for %s', async (_name, record) => {
    expect(await runDriver([`parseRecord ${record}`])).toEqual([null]);
  });
});

describe('createManufacturerDataPrefix', () => {
  it('returns the iBeacon header and the UUID, without the company id', async () => {
    expect(await runDriver([`createPrefix ${LOBBY_UUID}`])).toEqual([`0215${UUID_HEX}`]);
  });
});
