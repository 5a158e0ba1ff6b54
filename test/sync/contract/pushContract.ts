import { beforeEach, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../../../src/core/common/durations';
import { signIn } from '../support/Inbox';
import { createBeaconRow, createGroupRow, createRegionRow, pullAllRows } from '../support/rows';
import type { ContractTarget } from './ContractTarget';

export function definePushContract(target: ContractTarget) {
  let token: string;
  let userId: string;
  beforeEach(async () => {
    ({ token, userId } = await signIn(target.client, target.inbox));
  });

  const pushRows = async (...rows) => (await target.client.push(token, rows)).results;
  const pullRows = async (cursor = null) => (await pullAllRows(target.client, token, cursor)).rows;

  test('stores every field of every table unchanged', async () => {
    const rows = [
      createGroupRow({ name: `O'Hare "\\u0000" $1 空港 🛫` }),
      createBeaconRow({ id: 'NULL', major: 0, minor: 65_535 }),
      createRegionRow(),
      createRegionRow({ major: 0, minor: 0 }),
    ];

    expect(await pushRows(...rows)).toEqual(rows.map(({ id }) => ({ id, status: 'accepted' })));
    expect(await pullRows()).toEqual(rows);
  });

  test('stores the omitted major and minor of a region as null', async () => {
    await pushRows(createRegionRow({ major: undefined, minor: undefined }));

    expect(await pullRows()).toMatchObject([{ major: null, minor: null }]);
  });

  test('writes the other rows of a push in which one is superseded', async () => {
    const [group, beacon, region] = [createGroupRow(), createBeaconRow(), createRegionRow()];
    const editedGroup = { ...group, updatedAt: 1001 };
    await pushRows(group, region);
    await pushRows(editedGroup, beacon, { ...region, updatedAt: 999 });

    expect(await pullRows()).toEqual([region, editedGroup, beacon]);
  });

  test('accepts a replay without using a version', async () => {
    const row = createGroupRow();
    await pushRows(row);
    const { cursor } = await pullAllRows(target.client, token);

    expect(await pushRows(row)).toMatchObject([{ status: 'accepted' }]);
    expect(await pullAllRows(target.client, token, cursor)).toEqual({ rows: [], cursor });
  });

  test.each([
    ['the greater stamp', { name: 'B' }, { name: 'A', updatedAt: 1001 }],
    ['a later tombstone', {}, { name: '', deleted: true, updatedAt: 1001 }],
    ['an edit after a tombstone', { name: '', deleted: true }, { updatedAt: 1001 }],
    ['the tombstone on equal stamps', {}, { name: '', deleted: true }],
    ['the greater code unit on equal stamps', { name: 'Z' }, { name: 'a' }],
  ])(
    'prefers %s, and answers a late replay with it',
    async (_rule, losingFields, winningFields) => {
      const loser = createGroupRow(losingFields);
      const winner = createGroupRow({ id: loser.id, ...winningFields });
      await pushRows(loser);

      expect(await pushRows(winner)).toMatchObject([{ status: 'accepted' }]);
      expect(await pushRows(loser)).toEqual([{ id: loser.id, status: 'superseded', row: winner }]);
      expect(await pullRows()).toEqual([winner]);
    },
  );

  test('keeps the greatest of concurrently pushed versions', async () => {
    const versions = [5, 9, 2, 7, 1, 8, 3].map((updatedAt) =>
      createGroupRow({ id: 'a', updatedAt }),
    );
    await Promise.all(versions.map((row) => pushRows(row)));

    expect(await pullRows()).toMatchObject([{ updatedAt: 9 }]);
  });

  test('blanks the name and the label of tombstones', async () => {
    await pushRows(createGroupRow({ deleted: true }), createBeaconRow({ deleted: true }));

    expect(await pullRows()).toMatchObject([{ name: '' }, { label: '' }]);
  });

  test('answers "future" for a stamp over 5 minutes ahead, and never clamps it', async () => {
    const now = target.clock.getEpochMs();
    const row = createGroupRow({ updatedAt: now + 4 * MINUTE_MS });
    await pushRows(row);

    const results = await pushRows({ ...row, updatedAt: now + 6 * MINUTE_MS });

    expect(results).toEqual([{ id: row.id, status: 'future', row }]);
    expect(await pullRows()).toEqual([row]);
  });

  test('accepts the successor of a stored stamp after its own clock was set back', async () => {
    const row = createGroupRow({ updatedAt: target.clock.getEpochMs() });
    await pushRows(row);
    target.clock.skewMs -= DAY_MS;

    expect(await pushRows({ ...row, updatedAt: row.updatedAt + 1 })).toMatchObject([
      { status: 'accepted' },
    ]);
  });

  test.each([
    ['NUL in a label', 'label', createBeaconRow({ label: 'Do\0or' })],
    ['a lone surrogate', 'label', createBeaconRow({ label: '\ud83d' })],
    ['an empty name', 'name', createGroupRow({ name: '' })],
    ['a major of 65536', 'major', createBeaconRow({ major: 65_536 })],
    ['a minor without a major', 'minor', createRegionRow({ minor: 1 })],
    ['a bad UUID', 'proximityUuid', createGroupRow({ proximityUuid: '1234' })],
    ['a huge time', 'createdAt', createGroupRow({ createdAt: 1e30 })],
    ['NUL in an id', 'id', createGroupRow({ id: '\0' })],
    ['an unknown table', 'table', createGroupRow({ table: 'users' })],
    ['a repeated id', 'id', createGroupRow({ id: 'first' })],
  ])('rejects %s without blocking the other rows', async (_problem, field, invalidRow) => {
    const [first, last] = [createGroupRow({ id: 'first' }), createGroupRow()];
    const results = await pushRows(first, invalidRow, last);

    const reason = expect.stringMatching(`^${field}: `);
    expect(results[1]).toEqual({ id: invalidRow.id, status: 'rejected', reason });
    expect(await pullRows()).toEqual([first, last]);
  });

  test('rejects row 50,001, and does not count an edit as a row', async () => {
    await target.setRowCount(userId, 49_997);
    const row = createBeaconRow();
    await pushRows(row);
    await pushRows({ ...row, updatedAt: 2000 }, createRegionRow());

    expect(await pushRows(createGroupRow(), createGroupRow())).toMatchObject([
      { status: 'accepted' },
      { status: 'rejected', reason: expect.stringContaining('The account is full') },
    ]);
  });

  test('a full account stores an update and a deletion', async () => {
    const [group, beacon] = [createGroupRow(), createBeaconRow()];
    await pushRows(group, beacon);
    await target.setRowCount(userId, 50_000);
    const editedRows = [
      { ...group, updatedAt: 2000 },
      { ...beacon, updatedAt: 2000, label: '', deleted: true },
    ];
    await pushRows(createGroupRow(), ...editedRows);

    expect(await pullRows()).toEqual(editedRows);
  });

  test('a full account accepts the deletion of a row that it lacks, without storing it', async () => {
    await target.setRowCount(userId, 50_000);

    expect(await pushRows(createGroupRow({ deleted: true }))).toMatchObject([
      { status: 'accepted' },
    ]);
    expect(await pullRows()).toEqual([]);
  });

  test('keeps equal row ids of two users apart, whatever user the body names', async () => {
    const other = await signIn(target.client, target.inbox);
    const otherRow = createGroupRow({ name: 'Theirs' });
    await target.client.push(other.token, [otherRow]);

    const ownRow = { ...otherRow, name: 'Mine', updatedAt: 2000 };
    await pushRows({ ...ownRow, user_id: other.userId, userId: other.userId });

    expect(await pullRows()).toEqual([ownRow]);
    expect((await pullAllRows(target.client, other.token)).rows).toEqual([otherRow]);
  });
}
