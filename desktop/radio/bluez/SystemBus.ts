import { systemBus, type MessageBus } from '@homebridge/dbus-native';

import { withTimeout } from '../../../src/core/common/Clock';
import { Emitter } from '../../../src/core/common/Emitter';
import { systemClock } from '../../../src/platform/systemClock';

const CALL_TIMEOUT_MS = 8_000;
const SIGNAL_MESSAGE_TYPE = 4;

/** dbus-native's form of a received variant. */
type Variant = readonly [signatureTree: unknown, values: readonly [unknown]];
/** dbus-native's form of a received dictionary of variants. */
export type VariantEntries<Key = string> = readonly (readonly [Key, Variant])[];

export interface MethodCall {
  readonly destination: string;
  readonly path: string;
  readonly interface: string;
  readonly member: string;
  readonly signature?: string;
  readonly body?: readonly unknown[];
}

export interface Signal {
  readonly sender: string;
  readonly path: string;
  readonly member: string;
  readonly body: readonly unknown[];
}

export interface InterfaceDescription {
  readonly name: string;
  readonly methods: Record<string, readonly [inputSignature: string, outputSignature: string]>;
  readonly properties: Record<string, string>;
}

/** The package's type declarations omit this documented method. */
interface ExportingBus extends MessageBus {
  exportInterface(implementation: object, path: string, description: InterfaceDescription): void;
}

/** `name` is the D-Bus error name, such as "org.bluez.Error.NotReady". */
export class BusError extends Error {
  constructor(name: string, message: string) {
    super(message ? `${message} (${name})` : name);
    this.name = name;
  }
}

export function isBusError(error: unknown, ...shortNames: string[]): boolean {
  return error instanceof BusError && shortNames.some((name) => error.name.endsWith(`.${name}`));
}

export function unwrapVariants<Key>(entries: VariantEntries<Key>): Map<Key, unknown> {
  return new Map(entries.map(([key, [, [value]]]) => [key, value]));
}

/** One connection to the D-Bus system bus, whose address DBUS_SYSTEM_BUS_ADDRESS can override. */
export class SystemBus {
  private readonly bus = systemBus() as ExportingBus;
  private readonly signals = new Emitter<Signal>();
  private readonly disconnections = new Emitter<Error>();
  private disconnectionError: Error | null = null;

  readonly onSignal = this.signals.subscribe;
  /** Fires once, also when the connection cannot be established. */
  readonly onDisconnect = this.disconnections.subscribe;

  constructor() {
    const { connection } = this.bus;
    connection.on('message', (message: Signal & { type: number }) => {
      if (message.type === SIGNAL_MESSAGE_TYPE) this.signals.emit(message);
    });
    connection.on('error', (error: Error) => this.disconnect(error));
    connection.stream.on('close', () => this.disconnect());
  }

  /** Resolves with the first value of the reply. An error reply rejects with a `BusError`. */
  callMethod<Result = void>(call: MethodCall): Promise<Result> {
    if (this.disconnectionError) return Promise.reject(this.disconnectionError);
    const reply = new Promise<Result>((resolve, reject) => {
      const unsubscribe = this.onDisconnect(reject);
      // A copy, because invoke modifies its argument.
      this.bus.invoke({ ...call }, (error, result: Result) => {
        unsubscribe();
        if (error) reject(new BusError(error.name, error.message));
        else resolve(result);
      });
    });
    return withTimeout(systemClock, reply, CALL_TIMEOUT_MS, () => {
      // The call's outcome is unknown. Disconnecting makes the service undo whatever it started.
      const error = new BusError('org.freedesktop.DBus.Error.Timeout', `${call.member} timed out`);
      this.disconnect(error);
      return error;
    });
  }

  exportObject(path: string, description: InterfaceDescription, implementation: object): void {
    this.bus.exportInterface(implementation, path, description);
  }

  disconnect(error = new Error('The system bus connection closed')): void {
    if (this.disconnectionError) return;
    this.disconnectionError = error;
    this.bus.connection.stream.destroy();
    this.disconnections.emit(error);
  }
}
