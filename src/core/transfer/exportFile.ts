import { z } from 'zod';

import { formatPair } from '../beacon/identity';
import { UserError } from '../common/errors';
import { formatInteger } from '../common/text';
import type { Library } from '../library/Library';
import {
  beaconInputSchema,
  groupInputSchema,
  MAX_ROW_COUNT,
  type BeaconGroup,
  type BeaconInput,
  type GroupInput,
} from '../library/model';
import {
  createRejection,
  listSchema,
  parseDocument,
  parseSection,
  serializeDocument,
  type DocumentFormat,
} from './jsonDocument';

export interface ExportedGroup extends GroupInput {
  readonly beacons: readonly BeaconInput[];
}

export const EXPORT_FORMAT: DocumentFormat = {
  name: 'beacon-groups',
  version: 1,
  rejectionMessage: 'Not a valid beacon export',
};

const fileSchema = z.object({ groups: listSchema });
const groupSchema = groupInputSchema.extend({ beacons: listSchema });

function parseBeacons(values: readonly unknown[], groupLocation: string): BeaconInput[] {
  const positionsByPair = new Map<string, number>();
  return values.map((value, index) => {
    const location = `${groupLocation}, beacon ${index + 1}`;
    const beacon = parseSection(EXPORT_FORMAT, beaconInputSchema, value, location);
    const pair = formatPair(beacon);
    const earlierPosition = positionsByPair.get(pair);
    if (earlierPosition !== undefined) {
      const detail = `${location} repeats the major/minor pair ${pair} of beacon ${earlierPosition}.`;
      throw createRejection(EXPORT_FORMAT, detail);
    }
    positionsByPair.set(pair, index + 1);
    return beacon;
  });
}

/** Returns the normalized groups, or throws a `UserError` whose detail locates the first error. */
export function parseExportFile(text: string): ExportedGroup[] {
  const document = parseDocument(EXPORT_FORMAT, text);
  let rowCount = 0;
  return parseSection(EXPORT_FORMAT, fileSchema, document, 'In the file').groups.map(
    (value, index) => {
      const group = parseSection(EXPORT_FORMAT, groupSchema, value, `Group ${index + 1}`);
      rowCount += 1 + group.beacons.length;
      if (rowCount > MAX_ROW_COUNT) {
        const detail = `It has more than ${formatInteger(MAX_ROW_COUNT)} groups and beacons.`;
        throw createRejection(EXPORT_FORMAT, detail);
      }
      const beacons = parseBeacons(group.beacons, `Group ${index + 1} (“${group.name}”)`);
      return { ...group, beacons };
    },
  );
}

export function serializeExportFile(groups: readonly ExportedGroup[]): string {
  return serializeDocument(EXPORT_FORMAT, {
    groups: groups.map(({ name, proximityUuid, beacons }) => ({
      name,
      proximityUuid,
      beacons: beacons.map(({ label, major, minor, measuredPower }) => ({
        label,
        major,
        minor,
        measuredPower,
      })),
    })),
  });
}

/** Returns the export file of `groups`. Refuses a group that an import would reject. */
export function exportGroups(library: Library, groups: readonly BeaconGroup[]): string {
  for (const group of groups) {
    const [duplicatePair] = library.findDuplicatePairs(group.id);
    if (duplicatePair) {
      throw new UserError(`“${group.name}” has more than one beacon ${duplicatePair}`, {
        detail: 'Change or delete one of them, then export again.',
      });
    }
  }
  return serializeExportFile(
    groups.map((group) => ({ ...group, beacons: library.getBeacons(group.id) })),
  );
}
