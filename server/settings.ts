import { z } from 'zod';

import { parseUrl } from '../src/core/sync/serverUrl';
import { DEFAULT_RATE_LIMITS } from './http/rateLimits';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;
const SENDER_PATTERN = /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/;

function isSmtpUrl(text: string): boolean {
  const url = parseUrl(text);
  return url !== null && /^smtps?:$/.test(url.protocol) && url.hostname !== '';
}

function createLimitSchema(defaultValue: number): z.ZodType<number> {
  return z.coerce
    .number()
    .int()
    .positive()
    .default(defaultValue)
    .describe('a whole number above 0');
}

/** Each description completes the sentence "Expected …". */
export const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a URL such as postgres://user:password@host/database'),
  SMTP_URL: z.string().refine(isSmtpUrl).describe('a URL such as smtps://user:password@host'),
  MAIL_FROM: z.string().regex(SENDER_PATTERN).describe('an address such as sync@example.com'),
  AUTH_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH)
    .describe(`at least ${MIN_SECRET_LENGTH} random characters, as from "openssl rand -hex 32"`),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('an IP address or a host name'),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_PORT)
    .default(8080)
    .describe(`a whole number from 0 to ${MAX_PORT}`),
  TRUST_PROXY: z
    .string()
    .transform((text) => text.split(',').map((entry) => entry.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([])
    .describe('IP addresses or CIDR ranges, separated by commas'),
  LOG_LEVEL: z
    .enum(LOG_LEVELS)
    .default('info')
    .describe(`one of ${LOG_LEVELS.join(', ')}`),
  CODE_SENDS_PER_IP_PER_HOUR: createLimitSchema(DEFAULT_RATE_LIMITS.codeSendsPerIpPerHour),
  CODE_CHECKS_PER_IP_PER_HOUR: createLimitSchema(DEFAULT_RATE_LIMITS.codeChecksPerIpPerHour),
  CALLS_PER_USER_PER_MINUTE: createLimitSchema(DEFAULT_RATE_LIMITS.callsPerUserPerMinute),
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws an error with one line per invalid setting. It quotes no value, since most are secret. */
export function parseSettings<Shape extends Record<string, z.ZodType>>(
  schema: z.ZodObject<Shape>,
  environment: Record<string, string | undefined>,
): z.output<z.ZodObject<Shape>> {
  // A blank variable counts as unset.
  const values = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const invalidNames = new Set(result.error.issues.map(({ path }) => String(path[0])));
  const lines = [...invalidNames].map((name) => {
    const problem = values[name] === undefined ? 'is not set' : 'is not valid';
    return `${name} ${problem}. Expected ${schema.shape[name]?.description}.`;
  });
  throw new Error(lines.join('\n'));
}
