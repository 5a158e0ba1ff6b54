import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { nameSchema } from '../../src/core/beacon/fields';
import { formatPair } from '../../src/core/beacon/identity';
import {
  exportGroups,
  parseExportFile,
  serializeExportFile,
} from '../../src/core/transfer/exportFile';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../src/core/transfer/jsonDocument';
import { DOOR_BEACON, LOBBY_GROUP } from '../support/testPlatform';
import { createLobbyServices, createTestServices } from '../support/testServices';

const LOBBY_EXPORT = { ...LOBBY_GROUP, beacons: [DOOR_BEACON] };

const nameArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 40 })
  .filter((name) => nameSchema.safeParse(name).data === name);
const groupArbitrary = fc.record({
  name: nameArbitrary,
  proximityUuid: fc.uuid().map((uuid) => uuid.toUpperCase()),
  beacons: fc.uniqueArray(
    fc.record({
      label: nameArbitrary,
      major: fc.nat(65_535),
      minor: fc.nat(65_535),
      measuredPower: fc.integer({ min: -100, max: -20 }),
    }),
    { selector: formatPair },
  ),
});

describe('export', () => {
  it('parses back to the same groups', () => {
    fc.assert(
      fc.property(fc.array(groupArbitrary), (groups) => {
        expect(parseExportFile(serializeExportFile(groups))).toEqual(groups);
      }),
      { seed: 2, numRuns: 200 },
    );
  });

  it('round-trips a name that contains the replacement character', () => {
    const groups = [{ ...LOBBY_EXPORT, name: 'Caf\uFFFD' }];
    expect(parseExportFile(serializeExportFile(groups))).toEqual(groups);
  });

  it('fits the file limit for a full library with the longest labels', () => {
    const beacon = { label: '🚪'.repeat(40), major: 65_535, minor: 65_535, measuredPower: -100 };
    const text = serializeExportFile([{ ...LOBBY_GROUP, beacons: Array(49_999).fill(beacon) }]);
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_DOCUMENT_BYTE_COUNT);
  });

  it('refuses a group with a pair that a sync duplicated', async () => {
    const { database, library, group, till } = await createLobbyServices();
    await database.transact((changes) => changes.beacons.set(till.id, { ...till, minor: 7 }));
    expect(() => exportGroups(library, [group])).toThrow('more than one beacon 1/7');
  });
});

describe('import', () => {
  it('reproduces the exported content under new ids', async () => {
    const source = await createLobbyServices();
    const { library, libraryEditor } = await createTestServices();
    const text = exportGroups(source.library, source.library.groups);
    const [group] = await libraryEditor.importGroups(parseExportFile(text));
    expect(exportGroups(library, library.groups)).toBe(text);
    expect(group.id).not.toBe(source.group.id);
  });

  it.each([
    ['Lobby test', 'Lobby test (imported)'],
    ['Lobby test (imported)', 'Lobby test (imported)'],
    ['x'.repeat(40), `${'x'.repeat(29)} (imported)`],
    [`${'x'.repeat(28)}🇳🇴`, `${'x'.repeat(28)} (imported)`],
  ])('renames "%s" to "%s" when its UUID exists', async (name, expectedName) => {
    const { libraryEditor } = await createLobbyServices();
    const [group] = await libraryEditor.importGroups([{ ...LOBBY_EXPORT, name }]);
    expect(group.name).toBe(expectedName);
  });

  it('treats a UUID of an earlier group in the file as a duplicate', async () => {
    const { library, libraryEditor } = await createTestServices();
    await libraryEditor.importGroups([LOBBY_EXPORT, LOBBY_EXPORT]);
    expect(library.groups.map(({ name }) => name)).toEqual(['Lobby test', 'Lobby test (imported)']);
  });

  it('ignores the UUID of a deleted group', async () => {
    const { libraryEditor, group } = await createLobbyServices();
    await libraryEditor.deleteGroup(group.id);
    const [importedGroup] = await libraryEditor.importGroups([LOBBY_EXPORT]);
    expect(importedGroup.name).toBe('Lobby test');
  });

  it('adds nothing when the library would exceed 50,000 rows', async () => {
    const { library, libraryEditor } = await createLobbyServices();
    const beacons = Array.from({ length: 49_997 }, (_, minor) => ({ ...DOOR_BEACON, minor }));
    await expect(libraryEditor.importGroups([{ ...LOBBY_GROUP, beacons }])).rejects.toThrow(
      'The library is full',
    );
    expect(library.rowCount).toBe(3);
  });
});
