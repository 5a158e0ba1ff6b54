import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits the message and all details: those of SMTP and SQL errors can quote an e-mail address. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    smtpResponseCode: 'responseCode' in error ? error.responseCode : undefined,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines that hold no code, token, e-mail address or client IP address. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    err: serializeError,
    // Fastify's own serializer includes the client's IP address.
    req: ({ method }: { method: string }): object => ({ method }),
  };
  return pino({ level, serializers, base: null }, destination);
}
