import { action, makeObservable, observableRef, runInAction } from 'mobx';
import { z } from 'zod';

import { Emitter } from '../common/Emitter';
import { UserError } from '../common/errors';
import type { CoreServices } from '../createCoreServices';
import { callWithTimeout } from './abortable';
import type { Owner, Ownership, TransferMode } from './Ownership';
import { codeSchema, emailSchema } from './protocol';
import type { Replica } from './Replica';
import { serverUrlSchema } from './serverUrl';
import { SessionStore, type Session } from './SessionStore';
import { hasErrorCode, type SyncClient } from './SyncClient';
import { SyncLoop } from './SyncLoop';

export const signInSchema = z.object({ serverUrl: serverUrlSchema, email: emailSchema });

type SignInInput = Readonly<z.output<typeof signInSchema>>;

/** A code that was sent and has not been entered yet. */
export interface CodeRequest extends SignInInput {
  readonly challengeId: string;
}

export type AccountState =
  | { readonly phase: 'signed-out' }
  /** The code was right, but the library has another owner. Nothing is sent in this phase. */
  | { readonly phase: 'choosing'; readonly session: Session; readonly previousOwner: Owner }
  | { readonly phase: 'signed-in'; readonly session: Session; readonly loop: SyncLoop };

type Dependencies = Pick<
  CoreServices,
  'clock' | 'random' | 'lifecycle' | 'syncPlatform' | 'notices'
> & { readonly replica: Replica; readonly ownership: Ownership };

type ClientCall<Result> = (client: SyncClient, signal: AbortSignal) => Promise<Result>;

/** Sign-in, sign-out and account deletion. A sync loop exists only while the user is signed in. */
export class Account {
  state: AccountState = { phase: 'signed-out' };
  /**
   * A sign-in code while signed out, and a deletion code while signed in. It outlives the screen,
   * which the user leaves to read the e-mail.
   */
  codeRequest: CodeRequest | null = null;

  private readonly dependencies: Dependencies;
  private readonly sessionStore: SessionStore;
  private readonly sessionChanges = new Emitter<Owner | null>();
  private lastSignInInput: SignInInput | null = null;

  /** Reports the user after a sign-in, and null after a sign-out, a 401 or an account deletion. */
  readonly onSessionChange = this.sessionChanges.subscribe;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.sessionStore = new SessionStore(dependencies.syncPlatform.tokenStore);
    makeObservable<this, 'setState'>(this, {
      state: observableRef,
      codeRequest: observableRef,
      setState: action,
      cancelCodeRequest: action,
    });
  }

  async restoreSession(): Promise<void> {
    const { ownership } = this.dependencies;
    // The iOS keychain survives a reinstall, which must start signed out.
    if (!ownership.owner) return;
    const session = await this.sessionStore.readSession();
    if (session && ownership.isOwnedBy(session)) this.startLoop(session);
  }

  /** Returns the initial values of the sign-in form. */
  getSignInDefaults(): SignInInput {
    const { ownership, syncPlatform } = this.dependencies;
    const lastUsed = this.lastSignInInput ?? ownership.owner;
    const serverUrl = lastUsed?.serverUrl ?? syncPlatform.defaultServerUrl ?? '';
    return { serverUrl, email: lastUsed?.email ?? '' };
  }

  async requestSignInCode(input: SignInInput): Promise<void> {
    this.lastSignInInput = signInSchema.parse(input);
    const { serverUrl, email } = this.lastSignInInput;
    const { challengeId } = await this.callServer(serverUrl, (client, signal) =>
      client.requestCode(email, signal),
    );
    runInAction(() => (this.codeRequest = { serverUrl, email, challengeId }));
  }

  async signIn(code: string): Promise<void> {
    const codeRequest = this.requireCodeRequest();
    const { serverUrl, email, challengeId } = codeRequest;
    const answer = { challengeId, code: codeSchema.parse(code) };
    const credentials = await this.callServer(serverUrl, (client, signal) =>
      client.verifyCode(answer, signal),
    );
    const session = { serverUrl, email, ...credentials };
    const isCancelled = this.codeRequest !== codeRequest;
    if (isCancelled) return this.revokeSession(session);

    const { ownership } = this.dependencies;
    const owner = await ownership.claimLibrary(session);
    if (ownership.isOwnedBy(session)) await this.beginSession(session);
    else this.setState({ phase: 'choosing', session, previousOwner: owner });
  }

  /** Completes a sign-in in the `choosing` phase. `signOut` cancels it. */
  async transferLibrary(mode: TransferMode): Promise<void> {
    const { state } = this;
    if (state.phase !== 'choosing') return;
    await this.dependencies.ownership.transferLibrary(state.session, mode);
    if (this.state === state) await this.beginSession(state.session);
  }

  /** Keeps the library, its owner, the cursor and the unsent edits. */
  async signOut(): Promise<void> {
    if (this.state.phase === 'signed-out') return;
    const { session } = this.state;
    await Promise.all([this.endSession(session), this.revokeSession(session)]);
  }

  async requestDeletionCode(): Promise<void> {
    const session = this.requireSession();
    const { serverUrl, email, token } = session;
    const { challengeId } = await this.callServer(serverUrl, (client, signal) =>
      client.requestDeletionCode(token, signal),
    );
    if (!this.isCurrent(session)) return;
    runInAction(() => (this.codeRequest = { serverUrl, email, challengeId }));
  }

  /** Deletes the account on the server. The library stays on this device. */
  async deleteAccount(code: string): Promise<void> {
    const session = this.requireSession();
    const answer = {
      challengeId: this.requireCodeRequest().challengeId,
      code: codeSchema.parse(code),
    };
    await this.callServer(session.serverUrl, (client, signal) =>
      client.deleteAccount(session.token, answer, signal),
    );
    await this.endSession(session);
    this.dependencies.notices.showInfo('Account deleted', 'Your data is still on this device.');
  }

  cancelCodeRequest(): void {
    this.codeRequest = null;
  }

  private async beginSession(session: Session): Promise<void> {
    this.startLoop(session);
    await this.sessionStore
      .saveSession(session)
      .catch((error: unknown) => this.dependencies.notices.showError(error));
  }

  private startLoop(session: Session): void {
    const { syncPlatform, notices, ownership } = this.dependencies;
    const loop = new SyncLoop({
      ...this.dependencies,
      client: syncPlatform.createClient(session.serverUrl),
      token: session.token,
      onUnauthorized: () => {
        notices.showInfo('You were signed out', 'Your data is still here. Sign in again to sync.');
        void this.endSession(session);
      },
    });
    this.setState({ phase: 'signed-in', session, loop });
    this.sessionChanges.emit(ownership.owner);
  }

  private async endSession(session: Session): Promise<void> {
    if (!this.isCurrent(session)) return;
    const wasSignedIn = this.state.phase === 'signed-in';
    this.setState({ phase: 'signed-out' });
    if (wasSignedIn) this.sessionChanges.emit(null);
    await this.sessionStore
      .removeSession()
      .catch((error: unknown) => this.dependencies.notices.showError(error));
  }

  private async revokeSession({ serverUrl, token }: Session): Promise<void> {
    try {
      await this.callServer(serverUrl, (client, signal) => client.signOut(token, signal));
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) return;
      this.dependencies.notices.showInfo(
        'Signed out on this device',
        'The server could not be told. It ends the unused session by itself.',
      );
    }
  }

  private callServer<Result>(serverUrl: string, call: ClientCall<Result>): Promise<Result> {
    const { clock, syncPlatform } = this.dependencies;
    return callWithTimeout(clock, (signal) => call(syncPlatform.createClient(serverUrl), signal));
  }

  private isCurrent(session: Session): boolean {
    return this.state.phase !== 'signed-out' && this.state.session === session;
  }

  private requireSession(): Session {
    if (this.state.phase !== 'signed-in') throw new UserError('Sign in first');
    return this.state.session;
  }

  private requireCodeRequest(): CodeRequest {
    if (!this.codeRequest) throw new UserError('Ask for a code first');
    return this.codeRequest;
  }

  private setState(state: AccountState): void {
    if (this.state.phase === 'signed-in') this.state.loop.stop();
    this.state = state;
    this.codeRequest = null;
  }
}
