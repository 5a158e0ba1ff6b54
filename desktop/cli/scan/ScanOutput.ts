import type { Sighting } from '../../../src/core/scan/Sighting';

/** A destination for the sightings of `beacon scan`. */
export interface ScanOutput {
  /** Called after the tracker has received `sighting`. */
  addSighting?(sighting: Sighting): void;
  /** Called a few times a second. */
  flush?(): void;
  close?(hasScanFailed: boolean): void;
}
