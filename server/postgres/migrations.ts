import { Migrator, sql, type Migration } from 'kysely';
import pg from 'pg';

import { createClientConfig, createKysely } from './connection';

// Times are epoch milliseconds. The synced tables have no foreign key to `users`: every write to
// them holds the user's row lock, and a key would add a trigger call for each pushed row.
//
// Every version is positive. The version indexes state that as a predicate so that only a pull,
// which repeats it, can use them. Without statistics, the planner could otherwise choose one for a
// lookup by id and scan the whole account.
const INITIAL_SCHEMA = sql`
  CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    version bigint NOT NULL DEFAULT 0,
    row_count integer NOT NULL DEFAULT 0
  );

  CREATE TABLE sessions (
    token_hash text COLLATE "C" PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at bigint NOT NULL,
    expires_at bigint NOT NULL
  );
  CREATE INDEX sessions_user_id ON sessions (user_id);

  CREATE TABLE email_codes (
    email text PRIMARY KEY,
    challenge jsonb,
    send_times bigint[] NOT NULL DEFAULT '{}',
    failure_times bigint[] NOT NULL DEFAULT '{}',
    expires_at bigint NOT NULL DEFAULT 0
  );
  CREATE INDEX email_codes_challenge_id ON email_codes ((challenge ->> 'id'));

  CREATE TABLE beacon_groups (
    user_id uuid NOT NULL,
    id text COLLATE "C" NOT NULL,
    version bigint NOT NULL,
    updated_at bigint NOT NULL,
    deleted boolean NOT NULL,
    name text NOT NULL,
    proximity_uuid text NOT NULL,
    created_at bigint NOT NULL,
    PRIMARY KEY (user_id, id)
  );
  CREATE INDEX beacon_groups_version ON beacon_groups (user_id, version) WHERE version > 0;

  CREATE TABLE beacon_configs (
    user_id uuid NOT NULL,
    id text COLLATE "C" NOT NULL,
    version bigint NOT NULL,
    updated_at bigint NOT NULL,
    deleted boolean NOT NULL,
    group_id text NOT NULL,
    label text NOT NULL,
    major integer NOT NULL,
    minor integer NOT NULL,
    measured_power integer NOT NULL,
    PRIMARY KEY (user_id, id)
  );
  CREATE INDEX beacon_configs_version ON beacon_configs (user_id, version) WHERE version > 0;

  CREATE TABLE monitored_regions (
    user_id uuid NOT NULL,
    id text COLLATE "C" NOT NULL,
    version bigint NOT NULL,
    updated_at bigint NOT NULL,
    deleted boolean NOT NULL,
    proximity_uuid text NOT NULL,
    major integer,
    minor integer,
    notify_entry boolean NOT NULL,
    notify_exit boolean NOT NULL,
    PRIMARY KEY (user_id, id)
  );
  CREATE INDEX monitored_regions_version ON monitored_regions (user_id, version) WHERE version > 0;
`;

/** Applied in name order. Append new migrations, and never change a released one. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-initial-schema': {
    async up(database) {
      await INITIAL_SCHEMA.execute(database);
    },
  },
};

/** Kysely's migrator holds an advisory lock, so several instances can call this at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A pool of its own: the timeouts and planner settings for requests do not suit a migration.
  const database = createKysely(new pg.Pool(createClientConfig(databaseUrl)));
  const provider = { getMigrations: async (): Promise<typeof MIGRATIONS> => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();
  if (error) throw error;
}
