import type { Radio } from '../../src/core/radio/Radio';

export interface RadioOptions {
  /** A BlueZ adapter name such as "hci1". Absent: the first usable adapter. */
  readonly adapter?: string;
}

/** A radio that holds system resources, which keep the process alive until `close`. */
export interface DesktopRadio extends Radio {
  /** Ends the advertisement and the scan, and releases the resources. */
  close(): Promise<void>;
}

/** Resolves even without working Bluetooth: the radio's status then has the cause. */
export type OpenRadio = (options: RadioOptions) => Promise<DesktopRadio>;
