import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { FakeRadio } from '../support/FakeRadio';
import { DOOR_IBEACON } from '../support/testPlatform';
import { DOOR_ARGUMENTS } from './support/doorBeacon';
import { runCliToEnd, startCli } from './support/startCli';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function startBroadcast(...extraArguments: string[]) {
  const cli = startCli(['broadcast', ...DOOR_ARGUMENTS, ...extraArguments]);
  await cli.firstMessage;
  return cli;
}

describe('beacon broadcast', () => {
  it('broadcasts at the default power until stopped', async () => {
    const cli = await startBroadcast();
    await vi.advanceTimersByTimeAsync(3_600_000);
    expect(cli.radio.advertisedBeacon).toEqual(DOOR_IBEACON);

    cli.requestStop();

    expect(await cli.result).toMatchObject({ exitCode: 0, stdout: '' });
    expect(cli.radio.advertisedBeacon).toBeNull();
  });

  it('stops after --seconds', async () => {
    const cli = await startBroadcast('--seconds', '1.5');
    await vi.advanceTimersByTimeAsync(1_499);
    expect(cli.radio.advertisedBeacon).toEqual(DOOR_IBEACON);
    await vi.advanceTimersByTimeAsync(1);
    expect((await cli.result).exitCode).toBe(0);
  });

  it.each([
    [['--power=-70'], { measuredPower: -70 }],
    [['--power', '-70'], { measuredPower: -70 }],
    [['--major', '0', '--minor', '0xFFFF'], { major: 0, minor: 65_535 }],
    [['--uuid', '{e2c56db5dffb48d2b060d0f5a71096e0}'], {}],
  ])('accepts %j', async (extraArguments, expectedFields) => {
    const cli = await startBroadcast(...extraArguments);
    expect(cli.radio.advertisedBeacon).toEqual({ ...DOOR_IBEACON, ...expectedFields });
  });

  it.each([
    ['--uuid', '1234'],
    ['--major', '65536'],
    ['--minor', ''],
    ['--power', '0'],
    ['--seconds', '0'],
    ['--seconds', '1e12'],
    ['--adapter', 'wlan0'],
  ])('exits with 2 and names the option for %s "%s"', async (option, value) => {
    const result = await runCliToEnd(['broadcast', ...DOOR_ARGUMENTS, option, value]);
    expect(result.exitCode).toBe(2);
    expect(result.stderr).toMatch(new RegExp(`^error: option '${option}.*\\n$`));
  });

  it('prints the remedy when Bluetooth is off', async () => {
    const radio = new FakeRadio();
    radio.setStatus({ bluetooth: 'off', detail: 'Turn it on.' });
    expect(await runCliToEnd(['broadcast', ...DOOR_ARGUMENTS], { radio })).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'Bluetooth is off: Turn it on.\n',
    });
  });

  it('fails when Bluetooth goes off during the broadcast', async () => {
    const cli = await startBroadcast();
    cli.radio.setStatus({ bluetooth: 'off', detail: 'Turn it on.' });
    expect(await cli.result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('The broadcast ended. Bluetooth is off: Turn it on.\n'),
    });
  });
});
