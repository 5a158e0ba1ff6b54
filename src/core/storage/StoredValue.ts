import { compareStructural, computed, makeObservable } from 'mobx';
import type { z } from 'zod';

import type { Database } from './Database';
import type { ChangeSet } from './Storage';

/** One observable, typed entry of the `values` table. */
export class StoredValue<Value> {
  private readonly database: Database;
  private readonly key: string;
  private readonly schema: z.ZodType<Value>;

  /** `schema` supplies the initial value as its result for `undefined`. */
  constructor(database: Database, key: string, schema: z.ZodType<Value>) {
    this.database = database;
    this.key = key;
    this.schema = schema;
    makeObservable(this, { value: computed({ equals: compareStructural, keepAlive: true }) });
  }

  get value(): Value {
    const row = this.database.getRows('values').get(this.key);
    return this.schema.parse(row && JSON.parse(row.json));
  }

  /** Adds the write to a transaction that the caller is building. */
  stage(changes: ChangeSet, value: Value): void {
    if (compareStructural(value, this.value)) changes.values.delete(this.key);
    else changes.values.set(this.key, { id: this.key, json: JSON.stringify(value) });
  }

  update(getNextValue: (currentValue: Value) => Value): Promise<void> {
    return this.database.transact((changes) => this.stage(changes, getNextValue(this.value)));
  }
}
