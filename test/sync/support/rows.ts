import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { SyncClient } from '../../../src/core/sync/SyncClient';
import type { SyncRow } from '../../../src/core/sync/syncRow';
import { DOOR_BEACON, LOBBY_GROUP, LOBBY_UUID } from '../../support/testPlatform';

export const FIRST_PULL = { cursor: null, waitSeconds: 0 };

export const LOBBY_REGION = {
  proximityUuid: LOBBY_UUID,
  major: null,
  minor: null,
  notifyEntry: true,
  notifyExit: false,
};

function createRow(fields: object) {
  return { id: randomUUID(), updatedAt: 1000, deleted: false, ...fields } as SyncRow;
}

export function createGroupRow(fields = {}) {
  return createRow({ table: 'beacon_groups', ...LOBBY_GROUP, createdAt: 1000, ...fields });
}

export function createBeaconRow(fields = {}) {
  return createRow({ table: 'beacon_configs', ...DOOR_BEACON, groupId: randomUUID(), ...fields });
}

export function createRegionRow(fields = {}) {
  return createRow({ table: 'monitored_regions', ...LOBBY_REGION, ...fields });
}

export function createBeaconRows(rowCount: number, fields = {}) {
  return Array.from({ length: rowCount }, (_, minor) => createBeaconRow({ minor, ...fields }));
}

export async function pushAllRows(client: SyncClient, token: string, rows: readonly SyncRow[]) {
  for (let start = 0; start < rows.length; start += 500) {
    await client.push(token, rows.slice(start, start + 500));
  }
}

export async function pullAllRows(client: SyncClient, token: string, cursor: string | null = null) {
  const rows: SyncRow[] = [];
  for (;;) {
    const page = await client.pull(token, { cursor, waitSeconds: 0 });
    rows.push(...page.rows);
    cursor = page.cursor;
    if (!page.hasMore) return { rows, cursor };
  }
}

/**
 * Starts a long poll of an empty account, and resolves once the server is waiting. `waitSeconds`
 * equals the test timeout, so a test that awaits `page` fails unless something ends the poll.
 */
export async function startLongPoll(client: SyncClient, token: string) {
  const page = client.pull(token, { cursor: null, waitSeconds: 60 });
  const isPending = client.pull(token, FIRST_PULL).then(() => sleep(100, true));
  assert.equal(await Promise.race([page, isPending]), true, 'The long poll returned immediately');
  return { page };
}
