/** An expected failure. `message` and `detail` are written for the user and shown unchanged. */
export class UserError extends Error {
  readonly detail: string | undefined;

  constructor(message: string, options: { detail?: string; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.detail = options.detail;
  }
}

/** Returns the message of any thrown value, followed by its detail if it has one. */
export function describeError(error: unknown): string {
  if (error instanceof UserError && error.detail) return `${error.message}: ${error.detail}`;
  return error instanceof Error ? error.message : String(error);
}

/** Returns a `UserError` unchanged. Any other `cause` becomes the detail of one with `message`. */
export function wrapError(message: string, cause: unknown): UserError {
  if (cause instanceof UserError) return cause;
  return new UserError(message, { detail: describeError(cause), cause });
}
