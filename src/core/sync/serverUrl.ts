import { z } from 'zod';

const LOOPBACK_HOST = /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/;
const MAX_URL_LENGTH = 500;
const FORMAT_MESSAGE = 'Enter an address such as https://sync.example.com';

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST.test(host);
}

export function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

function parseTypedAddress(text: string): URL | null {
  if (/^\w+:\/|^https?\/\//i.test(text)) return parseUrl(text);
  const url = parseUrl(`https://${text}`);
  return url && isLoopbackHost(url.hostname) ? parseUrl(`http://${text}`) : url;
}

/** Normalizes a typed server address, so that equal servers have equal strings. */
export const serverUrlSchema = z
  .string()
  .trim()
  .max(MAX_URL_LENGTH, FORMAT_MESSAGE)
  .regex(/^[^\s@?#]+$/, FORMAT_MESSAGE)
  .transform(parseTypedAddress)
  .pipe(
    z.custom<URL>((url) => url instanceof URL && /^https?:$/.test(url.protocol), FORMAT_MESSAGE),
  )
  .refine(
    (url) => url.protocol === 'https:' || isLoopbackHost(url.hostname),
    'Use an https:// address. Plain http:// works only for a server on this device',
  )
  .transform((url) => url.origin + url.pathname.replace(/\/+$/, ''));
