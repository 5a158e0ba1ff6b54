import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { createInterface } from 'node:readline';

/** Covers the compilation of the Swift script, and is below the broadcaster's own timeout. */
const REPLY_TIMEOUT_MS = 25_000;
const MAX_REASON_LENGTH = 300;

export interface HelperCommand {
  readonly program: string;
  readonly args: readonly string[];
  /** Shown to the user if `program` cannot be started. */
  readonly installHint: string;
}

/**
 * A running advertising helper. It answers each request line with the line "ok". On any failure it
 * prints the reason on stderr and exits. It also exits at the end of stdin, so it cannot outlive us.
 */
export class HelperProcess {
  /** Resolves with the reason, in the user's words. */
  readonly exited: Promise<string>;

  private readonly child: ChildProcessWithoutNullStreams;
  private onReply: (() => void) | null = null;
  private failureReason = '';

  constructor({ program, args, installHint }: HelperCommand) {
    // In our process group a Ctrl-C would kill the helper, and the clean stop would see a failure.
    // On Windows a detached PowerShell does not run, and windowsHide gives it a console of its own.
    const detached = process.platform !== 'win32';
    this.child = spawn(program, args, { detached, windowsHide: true });
    this.child.on('error', () => (this.failureReason = installHint));
    // The "close" event reports the exit that caused a failed write.
    this.child.stdin.on('error', () => undefined);
    this.child.stderr.setEncoding('utf8').on('data', (text: string) => {
      this.failureReason = (this.failureReason + text).slice(-MAX_REASON_LENGTH);
    });
    createInterface(this.child.stdout).on('line', (line) => {
      if (line === 'ok') this.onReply?.();
    });
    this.exited = new Promise((resolve) => {
      this.child.on('close', () => {
        resolve(this.failureReason.trim() || 'The broadcast helper stopped.');
      });
    });
  }

  /** After a rejection the helper has exited. */
  async sendRequest(line: string): Promise<void> {
    const timer = setTimeout(() => {
      this.failureReason = 'The system did not confirm it.';
      this.kill();
    }, REPLY_TIMEOUT_MS);
    const reply = new Promise<null>((resolve) => (this.onReply = () => resolve(null)));
    this.child.stdin.write(`${line}\n`);
    const exitReason = await Promise.race([reply, this.exited]);
    clearTimeout(timer);
    if (exitReason !== null) throw new Error(exitReason);
  }

  kill(): void {
    this.child.stdin.end();
    this.child.kill('SIGKILL');
  }
}
