import { beforeEach, expect, test } from 'vitest';

import { formatCursor, parseCursor } from '../../../server/sync/cursor';
import { signIn } from '../support/Inbox';
import {
  createBeaconRows,
  createGroupRow,
  pullAllRows,
  pushAllRows,
  startLongPoll,
} from '../support/rows';
import type { ContractTarget } from './ContractTarget';

export function definePullContract(target: ContractTarget) {
  let token: string;
  beforeEach(async () => {
    ({ token } = await signIn(target.client, target.inbox));
  });

  const pullPage = (cursor = null, waitSeconds = 0) =>
    target.client.pull(token, { cursor, waitSeconds });
  const pushRows = (rows) => pushAllRows(target.client, token, rows);

  test.each([
    { rowCount: 0, hasMore: false },
    { rowCount: 500, hasMore: false },
    { rowCount: 501, hasMore: true },
  ])('pages $rowCount rows in version order', async ({ rowCount, hasMore }) => {
    const rows = createBeaconRows(rowCount);
    await pushRows(rows);

    const firstPage = await pullPage();
    expect(firstPage).toMatchObject({ rows: rows.slice(0, 500), hasMore });
    expect(await pullPage(firstPage.cursor)).toMatchObject({
      rows: rows.slice(500),
      hasMore: false,
    });
  });

  test('delivers a row again that was edited between pages', async () => {
    const rows = createBeaconRows(501);
    await pushRows(rows);
    const { cursor } = await pullPage();
    const editedRow = { ...rows[0], label: 'Gate', updatedAt: 2000 };
    await pushRows([editedRow]);

    expect((await pullPage(cursor)).rows).toEqual([rows[500], editedRow]);
  });

  test('delivers a row whose stamp is older than everything pulled before', async () => {
    await pushRows([createGroupRow({ updatedAt: target.clock.getEpochMs() })]);
    const { cursor } = await pullPage();
    const oldRow = createGroupRow({ updatedAt: 1 });
    await pushRows([oldRow]);

    expect((await pullPage(cursor)).rows).toEqual([oldRow]);
  });

  test('misses no row of 8 concurrent writers', async () => {
    let isWriting = true;
    const writers = Array.from({ length: 8 }, async () => {
      for (const row of createBeaconRows(25)) await pushRows([row]);
    });
    const writesDone = Promise.all(writers).finally(() => (isWriting = false));

    const pulledRows = [];
    let cursor = null;
    while (isWriting) {
      const page = await pullPage(cursor, 0.05);
      pulledRows.push(...page.rows);
      cursor = page.cursor;
    }
    await writesDone;
    pulledRows.push(...(await pullAllRows(target.client, token, cursor)).rows);

    expect(new Set(pulledRows.map(({ id }) => id)).size).toBe(200);
  });

  test.each([
    ['another epoch', { epoch: 'earlier' }],
    ['a version beyond the counter', { version: 2 }],
  ])('answers "reset" for %s, with a cursor at the start', async (_cause, cursorFields) => {
    const row = createGroupRow();
    await pushRows([row]);
    const cursor = formatCursor({ ...parseCursor((await pullPage()).cursor), ...cursorFields });

    const page = await pullPage(cursor);

    expect(page).toMatchObject({ reset: true, rows: [], hasMore: true });
    expect((await pullPage(page.cursor)).rows).toEqual([row]);
  });

  test('reports the server time', async () => {
    const earliestTime = target.clock.getEpochMs();
    const { serverTime } = await pullPage();

    expect(serverTime).toBeGreaterThanOrEqual(earliestTime);
    expect(serverTime).toBeLessThanOrEqual(target.clock.getEpochMs());
  });

  test('a long poll returns a later push', async () => {
    const { page } = await startLongPoll(target.client, token);
    const row = createGroupRow();
    await pushRows([row]);

    expect((await page).rows).toEqual([row]);
  });

  test('a long poll ends with an empty page', async () => {
    const { cursor } = await pullPage();

    expect(await pullPage(cursor, 0.1)).toMatchObject({ rows: [], cursor, hasMore: false });
  });

  test('a long poll is refused once its session is revoked', async () => {
    const { page } = await startLongPoll(target.client, token);
    await target.client.signOut(token);

    await expect(page).rejects.toMatchObject({ code: 'unauthorized' });
  });
}
