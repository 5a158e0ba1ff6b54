import { action, makeObservable, observableRef } from 'mobx';

import { describeError } from '../common/errors';
import { SerialQueue } from '../common/SerialQueue';
import { isAutomationLink, parseLink } from './automationLink';
import { createLinkCommand, type LinkCommand, type LinkServices } from './createLinkCommand';

/** Runs automation links in arrival order, after confirmation unless the settings waive it. */
export class LinkHandler {
  /** The link that awaits confirmation. A newer link replaces it. */
  pendingCommand: LinkCommand | null = null;

  private readonly services: LinkServices;
  private readonly queue = new SerialQueue();

  constructor(services: LinkServices) {
    this.services = services;
    makeObservable<this, 'setPendingCommand'>(this, {
      pendingCommand: observableRef,
      setPendingCommand: action,
    });

    services.linkSource?.onLink((url) => {
      if (!isAutomationLink(url)) return;
      this.queue.run(() => this.handleLink(url)).catch((error: unknown) => this.reportError(error));
    });
  }

  async confirmCommand(): Promise<void> {
    const command = this.pendingCommand;
    this.dismissCommand();
    await command?.run();
  }

  dismissCommand(): void {
    this.setPendingCommand(null);
  }

  private async handleLink(url: string): Promise<void> {
    // A link can be delivered before the app is in the foreground, where the radio would refuse it.
    await this.waitForForeground();
    this.dismissCommand();
    const link = parseLink(url);
    const command = createLinkCommand(link, this.services);
    if (this.services.settings.value.allowAutomationLinks) return command.run();
    // Resolved again on confirmation, since the beacon or scenario can be edited or deleted meanwhile.
    this.setPendingCommand({ ...command, run: () => createLinkCommand(link, this.services).run() });
  }

  private waitForForeground(): Promise<void> {
    const { lifecycle } = this.services;
    if (lifecycle.isForeground()) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = lifecycle.onForegroundChange((isForeground) => {
        if (!isForeground) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Logged too, since nobody watches the screen during an automated test. */
  private reportError(error: unknown): void {
    const message = `A link was not carried out. ${describeError(error)}`;
    this.services.log.addEvent({ type: 'error', message });
    this.services.notices.showError(error);
  }

  private setPendingCommand(command: LinkCommand | null): void {
    this.pendingCommand = command;
  }
}
