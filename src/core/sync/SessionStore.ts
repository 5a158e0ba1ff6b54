import { z } from 'zod';

import { describeError, UserError } from '../common/errors';
import { SerialQueue } from '../common/SerialQueue';
import { ownerSchema } from './Ownership';
import type { TokenStore } from './SyncPlatform';

const sessionSchema = ownerSchema.extend({ token: z.string() });

export type Session = Readonly<z.output<typeof sessionSchema>>;

/** Keeps the token and its server in one secure value, so that no other server ever receives it. */
export class SessionStore {
  private readonly tokenStore: TokenStore;
  private readonly queue = new SerialQueue();

  constructor(tokenStore: TokenStore) {
    this.tokenStore = tokenStore;
  }

  readSession(): Promise<Session | null> {
    return this.runOperation('Could not read the saved sign-in', async () => {
      const json = await this.tokenStore.readToken();
      return json === null ? null : sessionSchema.parse(JSON.parse(json));
    });
  }

  saveSession(session: Session): Promise<void> {
    return this.runOperation('Could not save the sign-in, so it ends when the app closes', () =>
      this.tokenStore.writeToken(JSON.stringify(session)),
    );
  }

  removeSession(): Promise<void> {
    return this.runOperation('Could not remove the saved sign-in', () =>
      this.tokenStore.writeToken(null),
    );
  }

  private runOperation<Result>(
    failureMessage: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return this.queue.run(operation).catch((cause: unknown) => {
      throw new UserError(failureMessage, { detail: describeError(cause), cause });
    });
  }
}
