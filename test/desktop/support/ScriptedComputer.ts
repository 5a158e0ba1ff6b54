import { EventEmitter } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The package's entry point would load this machine's own Bluetooth bindings.
import Noble from '@stoprocent/noble/lib/noble';

import { openNobleDriver } from '../../../desktop/radio/noble/openNobleDriver';
import { SystemRadio } from '../../../desktop/radio/SystemRadio';

export const SCRIPTED_HELPER_PATH = join(__dirname, 'scriptedHelper.mjs');

/** Emits what noble's native macOS and Windows bindings emit (lib/common/src/Emit.cc). */
class ScriptedBindings extends EventEmitter {
  state = 'poweredOn';
  isScanning = false;

  start() {
    this.setState(this.state);
  }

  setState(state: string) {
    this.state = state;
    this.emit('stateChange', state);
  }

  startScanning() {
    this.isScanning = true;
    queueMicrotask(() => this.emit('scanStart'));
  }

  stopScanning() {
    this.isScanning = false;
    queueMicrotask(() => this.emit('scanStop'));
    // The Windows binding emits it again when the watcher raises its Stopped event.
    setTimeout(() => this.emit('scanStop'));
  }

  receive(fields: object, address = 'aa:bb:cc:dd:ee:ff') {
    if (!this.isScanning || this.state !== 'poweredOn') return;
    const advertisement = { manufacturerData: Buffer.alloc(0), serviceData: [], ...fields };
    this.emit('discover', 'c0ffee', address, 'random', true, advertisement, -65);
  }
}

/** A Mac or a Windows computer: our driver and noble's JavaScript, above scripted native parts. */
export class ScriptedComputer {
  readonly bindings = new ScriptedBindings();
  private readonly directory = mkdtempSync(join(tmpdir(), 'beacon-helper-'));
  readonly statePath = join(this.directory, 'state');
  private radio: SystemRadio | undefined;

  constructor() {
    writeFileSync(this.statePath, '');
  }

  async openRadio({ behavior = '', program = process.execPath } = {}) {
    const args = [SCRIPTED_HELPER_PATH, this.statePath, behavior];
    const helper = { program, args, installHint: 'Install the tools.' };
    this.radio = new SystemRadio(await openNobleDriver(new Noble(this.bindings), helper));
    return this.radio;
  }

  /** Returns the bytes after the company id. Empty while nothing is advertised. */
  readAdvertisedData() {
    return Buffer.from(readFileSync(this.statePath, 'utf8'), 'base64');
  }

  transmitTo(receiver: ScriptedComputer) {
    const data = this.readAdvertisedData();
    if (data.length === 0 || this.bindings.state !== 'poweredOn') return;
    receiver.bindings.receive({ manufacturerData: Buffer.from([0x4c, 0x00, ...data]) });
  }

  async close() {
    await this.radio?.close();
    rmSync(this.directory, { recursive: true, maxRetries: 3 });
  }
}
