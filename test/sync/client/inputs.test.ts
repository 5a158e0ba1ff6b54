import { expect, test } from 'vitest';

import { codeSchema } from '../../../src/core/sync/protocol';
import { serverUrlSchema } from '../../../src/core/sync/serverUrl';

test.each([
  ['sync.example.com', 'https://sync.example.com'],
  [' HTTPS://Sync.Example.com:443/ ', 'https://sync.example.com'],
  ['example.com:8443/beacons/', 'https://example.com:8443/beacons'],
  ['localhost:8080', 'http://localhost:8080'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('the server address "%s" is %s', (text, expectedUrl) => {
  expect(serverUrlSchema.parse(text)).toBe(expectedUrl);
});

test.each(['http://example.com', 'http://localhost.example.com', 'http://127.0.0.1.example.com'])(
  'the server address %s needs TLS',
  (text) => {
    expect(serverUrlSchema.safeParse(text).error.issues[0].message).toContain('Use an https://');
  },
);

test.each([
  '',
  'https://',
  'https//example.com',
  'ftp://example.com',
  'a@example.com',
  'a b',
  'example.com?a',
])('"%s" is not a server address', (text) => {
  expect(serverUrlSchema.safeParse(text).error.issues[0].message).toContain('Enter an address');
});

test('a pasted code loses its spaces and keeps its leading zeros', () => {
  expect(codeSchema.parse(' 0012 3456\n')).toBe('00123456');
});
