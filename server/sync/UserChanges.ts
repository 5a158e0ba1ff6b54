import { EventEmitter } from 'node:events';

import type { Unsubscribe } from '../../src/core/common/Emitter';

/** Delivers change events to the long polls of one server instance, by user id. */
export class UserChanges {
  private readonly emitter = new EventEmitter().setMaxListeners(Infinity);

  readonly subscribe = (userId: string, listener: () => void): Unsubscribe => {
    this.emitter.on(userId, listener);
    return () => this.emitter.off(userId, listener);
  };

  notifyUser(userId: string): void {
    this.emitter.emit(userId);
  }

  notifyAllUsers(): void {
    for (const userId of this.emitter.eventNames()) this.emitter.emit(userId);
  }
}
