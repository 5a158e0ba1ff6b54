import { z } from 'zod';

import { uuidSchema } from '../beacon/fields';
import { UserError } from '../common/errors';
import type { Library } from '../library/Library';
import type { Radio } from '../radio/Radio';
import type { Database } from '../storage/Database';
import { StoredValue } from '../storage/StoredValue';

export const MAX_TARGET_COUNT = 20;

interface Dependencies {
  readonly database: Database;
  readonly library: Library;
  readonly radio: Radio;
}

/** Normalizes and deduplicates `uuids`. Throws a `UserError` for an invalid one or too many. */
export function parseTargetUuids(uuids: readonly string[]): string[] {
  const result = z.array(uuidSchema).safeParse(uuids);
  if (!result.success) throw new UserError('Not a valid UUID');
  const distinctUuids = [...new Set(result.data)];
  if (distinctUuids.length > MAX_TARGET_COUNT) {
    throw new UserError(`A scan takes up to ${MAX_TARGET_COUNT} UUIDs`);
  }
  return distinctUuids;
}

/** The stored choice of UUIDs to scan for. */
export class ScanTargets {
  private readonly dependencies: Dependencies;
  private readonly storedUuids: StoredValue<readonly string[]>;

  constructor(dependencies: Dependencies) {
    const schema = z.array(z.string()).readonly().default([]);
    this.dependencies = dependencies;
    this.storedUuids = new StoredValue(dependencies.database, 'scanTargetUuids', schema);
  }

  get chosenUuids(): readonly string[] {
    return this.storedUuids.value;
  }

  storeChoice(uuids: readonly string[]): Promise<void> {
    return this.storedUuids.update(() => uuids);
  }

  /** False if the radio needs a UUID, and neither the choice nor a group supplies one. */
  isUsableChoice(uuids: readonly string[]): boolean {
    return (
      this.dependencies.radio.capabilities.hasRawFrames || this.resolveChoice(uuids).length > 0
    );
  }

  /**
   * Returns the UUIDs that a scan uses for a choice. An empty choice stays empty (everything nearby)
   * on a radio with raw frames, and otherwise becomes the UUIDs of the first 20 groups.
   */
  resolveChoice(uuids: readonly string[]): readonly string[] {
    const { radio, library } = this.dependencies;
    if (uuids.length > 0 || radio.capabilities.hasRawFrames) return uuids;
    const groupUuids = new Set(library.groups.map((group) => group.proximityUuid));
    return [...groupUuids].slice(0, MAX_TARGET_COUNT);
  }
}
