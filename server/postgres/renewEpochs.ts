import pg from 'pg';

import { createClientConfig } from './connection';

/** Invalidates every cursor, so that devices push what a restored backup lacks. Returns the user count. */
export async function renewEpochs(databaseUrl: string): Promise<number> {
  const client = new pg.Client(createClientConfig(databaseUrl));
  await client.connect();
  try {
    const { rowCount } = await client.query('UPDATE users SET epoch = gen_random_uuid()');
    return rowCount ?? 0;
  } finally {
    await client.end();
  }
}
