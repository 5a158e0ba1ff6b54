import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { describe, expect, it, vi } from 'vitest';

import { NativeWatchLink } from '../../src/platform/NativeWatchLink';

function createLink() {
  const events = new EventEmitter();
  const sendReply = vi.fn();
  const handler = vi.fn(async (message) => `reply to ${message}`);
  const link = new NativeWatchLink({
    sendReply,
    addListener: (eventName, listener) => {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  });
  const emitCommand = async (expiresAt) => {
    events.emit('onWatchCommand', { commandId: 'command-1', message: 'toggle', expiresAt });
    await setImmediate();
  };
  return { handler, sendReply, emitCommand, unsubscribe: link.onCommand(handler) };
}

describe('NativeWatchLink', () => {
  it('sends the result of the handler as the reply', async () => {
    const { emitCommand, sendReply } = createLink();
    await emitCommand(Date.now() + 60_000);
    expect(sendReply).toHaveBeenCalledExactlyOnceWith('command-1', 'reply to toggle');
  });

  it('does not run a command that native code has already refused', async () => {
    const { emitCommand, handler } = createLink();
    await emitCommand(Date.now() - 1);
    expect(handler).not.toHaveBeenCalled();
  });

  it('stops listening when unsubscribed', async () => {
    const { emitCommand, handler, unsubscribe } = createLink();
    unsubscribe();
    await emitCommand(Date.now() + 60_000);
    expect(handler).not.toHaveBeenCalled();
  });
});
