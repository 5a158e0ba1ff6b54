import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  challengeSchema,
  codeAnswerSchema,
  credentialsSchema,
  emailSchema,
} from '../../src/core/sync/protocol';
import type { AuthService } from '../auth/AuthService';
import { ERROR_RESPONSES } from './errorResponses';
import { getSession, SESSION_SECURITY, type Guards } from './guards';

const emptySchema = z.object({});

export function registerAccountRoutes(
  app: FastifyInstance,
  auth: AuthService,
  { requireSession, limitCodeSends, limitCodeChecks }: Guards,
): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.post('/auth/request-code', {
    onRequest: [limitCodeSends],
    schema: {
      summary: 'Send a sign-in code by e-mail',
      body: z.object({ email: emailSchema }),
      response: { 200: challengeSchema, ...ERROR_RESPONSES },
    },
    handler: (request) => auth.requestSignInCode(request.body.email),
  });

  routes.post('/auth/verify-code', {
    onRequest: [limitCodeChecks],
    schema: {
      summary: 'Exchange a sign-in code for a session token',
      body: codeAnswerSchema,
      response: { 200: credentialsSchema, ...ERROR_RESPONSES },
    },
    handler: (request) => auth.verifySignInCode(request.body),
  });

  routes.post('/auth/sign-out', {
    onRequest: [requireSession],
    schema: {
      summary: 'Revoke the session token',
      security: SESSION_SECURITY,
      response: { 200: emptySchema, ...ERROR_RESPONSES },
    },
    handler: async (request) => {
      await auth.signOut(getSession(request));
      return {};
    },
  });

  routes.post('/account/request-deletion-code', {
    onRequest: [requireSession, limitCodeSends],
    schema: {
      summary: 'Send an account deletion code by e-mail',
      security: SESSION_SECURITY,
      response: { 200: challengeSchema, ...ERROR_RESPONSES },
    },
    handler: (request) => auth.requestDeletionCode(getSession(request)),
  });

  routes.post('/account/delete', {
    onRequest: [requireSession, limitCodeChecks],
    schema: {
      summary: 'Delete the account with its rows, codes and sessions',
      security: SESSION_SECURITY,
      body: codeAnswerSchema,
      response: { 200: emptySchema, ...ERROR_RESPONSES },
    },
    handler: async (request) => {
      await auth.deleteAccount(getSession(request), request.body);
      return {};
    },
  });
}
