import { timingSafeEqual } from 'node:crypto';

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { BLOCKER_TITLES, type Blocker } from '../../src/core/radio/blockers';
import type { Radio } from '../../src/core/radio/Radio';
import type { TokenStore } from '../../src/core/sync/SyncPlatform';
import type { SystemSettings } from '../../src/core/system/SystemSettings';
import { HOST_PATHS } from '../../src/platform/desktop/hostProtocol';
import { serveRadio } from './serveRadio';

export interface Device {
  readonly radio: Radio;
  readonly tokenStore: TokenStore;
  readonly systemSettings: SystemSettings;
}

const MAX_TOKEN_LENGTH = 4_096;
const tokenBodySchema = z.object({ token: z.string().min(1).max(MAX_TOKEN_LENGTH).nullable() });
const settingsBodySchema = z.object({ blocker: z.enum(Object.keys(BLOCKER_TITLES) as Blocker[]) });

function hasSecret({ headers }: FastifyRequest, secret: string): boolean {
  const credential = headers['sec-websocket-protocol'] ?? headers.authorization?.split(' ')[1];
  const [actual, expected] = [Buffer.from(credential ?? ''), Buffer.from(secret)];
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** A Fastify plugin with the routes that need the per-launch secret. */
export async function registerDeviceRoutes(
  scope: FastifyInstance,
  { device, secret }: { device: Device; secret: string },
): Promise<void> {
  const { radio, tokenStore, systemSettings } = device;
  const routes = scope.setValidatorCompiler(validatorCompiler).withTypeProvider<ZodTypeProvider>();

  routes.addHook('onRequest', async (request, reply) => {
    // Keeps the token out of the browser's disk cache.
    reply.header('Cache-Control', 'no-store');
    if (!hasSecret(request, secret)) return reply.code(401).send({ message: 'Invalid secret' });
  });

  routes.get(HOST_PATHS.radio, { websocket: true }, (socket) => serveRadio(radio, socket));
  routes.get(HOST_PATHS.token, async () => ({ token: await tokenStore.readToken() }));
  routes.put(HOST_PATHS.token, { schema: { body: tokenBodySchema } }, async ({ body }, reply) => {
    await tokenStore.writeToken(body.token);
    return reply.code(204).send();
  });
  routes.post(
    HOST_PATHS.systemSettings,
    { schema: { body: settingsBodySchema } },
    async ({ body }, reply) => {
      await systemSettings.openPage(body.blocker);
      return reply.code(204).send();
    },
  );
}
