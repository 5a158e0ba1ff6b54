import { action, makeObservable, observableRef } from 'mobx';

import { describeError } from './common/errors';
import { createAppServices, type AppServices } from './createAppServices';
import type { Platform } from './Platform';

export type StartupState =
  | { readonly phase: 'loading' }
  /** Another tab or window has the database open. Startup continues when it closes. */
  | { readonly phase: 'storage-locked' }
  | { readonly phase: 'failed'; readonly reason: string }
  | { readonly phase: 'ready'; readonly services: AppServices };

export type CreatePlatform = (onStorageLocked: () => void) => Promise<Platform>;

/** Builds the services once per process, outside React: Android can remount the root component. */
export class AppStartup {
  state: StartupState = { phase: 'loading' };

  constructor(createPlatform: CreatePlatform) {
    makeObservable<this, 'setState'>(this, { state: observableRef, setState: action });
    createPlatform(() => this.setState({ phase: 'storage-locked' }))
      .then(createAppServices)
      .then(
        (services) => this.setState({ phase: 'ready', services }),
        (error: unknown) => this.setState({ phase: 'failed', reason: describeError(error) }),
      );
  }

  private setState(state: StartupState): void {
    this.state = state;
  }
}
