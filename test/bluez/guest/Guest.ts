import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { startBusProxy } from './startBusProxy';
import { startQemu } from './startQemu';
import { VirtualController, type Transmission } from './VirtualController';

export const RECEIVED_RSSI = -65;
const ADAPTER_INDEXES = [0, 1];
/** The accounts that build-image creates. Neither is root or in the bluetooth group. */
const USER_IDS = { ordinary: 1000, denied: 1001 };
const SUCCESS_MARKER = 'command-succeeded';

function formatPropertyCall(index: number, method: 'Get' | 'Set', property: string) {
  return (
    `dbus-send --system --print-reply --dest=org.bluez /org/bluez/hci${index} ` +
    `org.freedesktop.DBus.Properties.${method} string:org.bluez.Adapter1 string:${property}`
  );
}

type Qemu = Awaited<ReturnType<typeof startQemu>>;

/** Debian's kernel, system bus and bluetoothd in QEMU, with two adapters in range of each other. */
export class Guest {
  /** Indexed like the adapters: `controllers[1]` is hci1. */
  readonly controllers: (VirtualController | undefined)[] = [];
  /** Everything sent since `restoreDefaults`. */
  readonly transmissions: (Transmission & { epochMs: number })[] = [];
  readonly bus: ReturnType<typeof startBusProxy>;
  readonly deniedBus: ReturnType<typeof startBusProxy>;

  private readonly qemu: Qemu;
  private readonly runDirectory: string;
  /** Null while bluetoothd is not running. */
  private daemonOptions: string | null = null;

  static async boot() {
    const runDirectory = await mkdtemp(join(tmpdir(), 'bluez-guest-'));
    const guest = new Guest(await startQemu(runDirectory), runDirectory);
    await guest.restoreDefaults();
    return guest;
  }

  private constructor(qemu: Qemu, runDirectory: string) {
    this.qemu = qemu;
    this.runDirectory = runDirectory;
    this.bus = startBusProxy(qemu.link, join(runDirectory, 'bus'), USER_IDS.ordinary);
    this.deniedBus = startBusProxy(qemu.link, join(runDirectory, 'denied-bus'), USER_IDS.denied);
    // Radios in this process and its children now reach the guest, never this machine's bus.
    process.env.DBUS_SYSTEM_BUS_ADDRESS = this.bus.address;
  }

  /** Leaves bluetoothd running with its default options, and both adapters powered. */
  async restoreDefaults() {
    if (this.daemonOptions !== '') await this.startDaemon();
    for (const index of ADAPTER_INDEXES) {
      if (!this.controllers[index]) await this.plugAdapter(index);
      await this.setPowered(index, true);
    }
    this.transmissions.length = 0;
  }

  async startDaemon(options = '') {
    await this.stopDaemon();
    await this.runCommand(`bluetoothd --nodetach ${options} >/dev/console 2>&1 &`);
    this.daemonOptions = options;
  }

  async stopDaemon(signal: 'TERM' | 'KILL' = 'TERM') {
    if (this.daemonOptions === null) return;
    await this.runCommand(`killall -${signal} bluetoothd`);
    await this.repeatUntilSuccess('! pidof bluetoothd');
    this.daemonOptions = null;
  }

  /** The kernel assigns the lowest free index, so plug adapters in ascending order. */
  async plugAdapter(index: number) {
    const channel = this.qemu.link.openChannel('controller');
    this.controllers[index] = new VirtualController(channel, index, (transmission) => {
      this.transmissions.push({ ...transmission, epochMs: Date.now() });
      this.controllers[1 - index]?.receive(transmission, RECEIVED_RSSI);
    });
    await this.repeatUntilSuccess(`test -e /sys/class/bluetooth/hci${index}`);
  }

  async unplugAdapter(index: number) {
    this.controllers[index]?.unplug();
    this.controllers[index] = undefined;
    await this.repeatUntilSuccess(`test ! -e /sys/class/bluetooth/hci${index}`);
    await this.repeatUntilSuccess(`! ${formatPropertyCall(index, 'Get', 'Powered')}`);
  }

  async setPowered(index: number, isPowered: boolean) {
    await this.repeatUntilSuccess(
      `${formatPropertyCall(index, 'Set', 'Powered')} variant:boolean:${isPowered}`,
    );
    // A real controller stops when its driver closes it, but /dev/vhci does not pass that on.
    if (!isPowered) this.controllers[index]?.reset();
  }

  /** Waits until bluetoothd reports a block, for which version 5.66 needs `--experimental`. */
  async setRfkillBlocked(index: number, isBlocked: boolean) {
    await this.runCommand(
      `echo ${Number(isBlocked)} | tee /sys/class/bluetooth/hci${index}/rfkill*/soft`,
    );
    if (!isBlocked) return;
    await this.repeatUntilSuccess(
      `${formatPropertyCall(index, 'Get', 'PowerState')} | grep blocked`,
    );
    await this.repeatUntilSuccess(`${formatPropertyCall(index, 'Get', 'Powered')} | grep false`);
  }

  async stop() {
    for (const controller of this.controllers) controller?.unplug();
    this.bus.close();
    this.deniedBus.close();
    await this.qemu.stop();
    await rm(this.runDirectory, { recursive: true });
  }

  private repeatUntilSuccess(command: string) {
    return this.runCommand(
      `for attempt in $(seq 300); do ${command} && exit; usleep 100000; done; exit 1`,
    );
  }

  /** Runs a shell command as the guest's root. */
  private async runCommand(command: string) {
    const channel = this.qemu.link.openChannel('command', `(${command}) && echo ${SUCCESS_MARKER}`);
    const output = await Promise.race([text(channel), this.qemu.crashed]);
    if (!output.includes(SUCCESS_MARKER)) {
      throw new Error(`Guest command "${command}" failed: ${output.slice(-1_000)}`);
    }
  }
}
