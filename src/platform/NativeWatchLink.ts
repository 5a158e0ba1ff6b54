import type { IncomingCommand, WatchLinkModule } from '../../modules/watch-link/WatchLinkModule';
import type { Unsubscribe } from '../core/common/Emitter';
import type { WatchLink, WatchStatus } from '../core/watch/WatchLink';

export class NativeWatchLink implements WatchLink {
  private readonly nativeModule: WatchLinkModule;

  constructor(nativeModule: WatchLinkModule) {
    this.nativeModule = nativeModule;
  }

  getStatus(): Promise<WatchStatus> {
    return this.nativeModule.getStatus();
  }

  onStatusChange(listener: (status: WatchStatus) => void): Unsubscribe {
    const subscription = this.nativeModule.addListener('onWatchStatusChange', listener);
    return () => subscription.remove();
  }

  publishState(message: string): Promise<void> {
    return this.nativeModule.publishState(message);
  }

  onCommand(handler: (message: string) => Promise<string>): Unsubscribe {
    const handleCommand = async (command: IncomingCommand): Promise<void> => {
      // A suspended app receives its events on resume, after native code has refused the command.
      if (Date.now() >= command.expiresAt) return;
      await this.nativeModule.sendReply(command.commandId, await handler(command.message));
    };
    const subscription = this.nativeModule.addListener('onWatchCommand', (command) => {
      void handleCommand(command);
    });
    return () => subscription.remove();
  }
}
