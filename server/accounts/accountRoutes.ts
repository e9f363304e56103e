import * as z from 'zod';
import {
  appleSignInSchema,
  profileChangeSchema,
  profileSchema,
  sessionSchema,
} from '../../core/api/account.ts';
import { NO_CONTENT, type App } from '../http/App.ts';
import type { Services } from '../services.ts';
import type { Apple } from './createApple.ts';
import { deleteAccount } from './deleteAccount.ts';
import { followAppleEvent } from './followAppleEvent.ts';
import { changeProfile, readProfile } from './profile.ts';
import { endSession } from './sessions.ts';
import { signIn } from './signIn.ts';

export const SIGN_INS_PER_MINUTE = 30;

export function accountRoutes(
  app: App,
  services: Pick<Services, 'db' | 'boss' | 'blobs' | 'log' | 'now' | 'settings'>,
  apple: Apple,
): void {
  const { db, settings } = services;
  const abilities = settings.CHANNEL3_API_KEY ? { moreShops: true } : {};

  app.post(
    '/auth/apple',
    {
      config: { public: true, rateLimit: { max: SIGN_INS_PER_MINUTE, timeWindow: '1 minute' } },
      schema: { summary: 'Sign in with Apple', body: appleSignInSchema, response: { 200: sessionSchema } },
    },
    async ({ body }) => signIn(services, await apple.signIn(body)),
  );

  app.post(
    '/webhooks/apple',
    {
      config: { public: true },
      schema: {
        summary: "Sign in with Apple's server-to-server notifications",
        body: z.object({ payload: z.string() }),
        response: { 200: z.object({}) },
      },
    },
    async ({ body }) => {
      await followAppleEvent(services, await apple.readEvent(body.payload));
      return {};
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async ({ headers }, reply) => {
      await endSession(db, headers.authorization);
      return reply.code(204).send();
    },
  );

  app.get(
    '/profile',
    { schema: { summary: 'Read the profile', response: { 200: profileSchema } } },
    async ({ userId }) => ({ ...(await readProfile(db, userId)), ...abilities }),
  );

  app.patch(
    '/profile',
    {
      schema: { summary: 'Change the profile', body: profileChangeSchema, response: { 200: profileSchema } },
    },
    async ({ userId, body }) => ({ ...(await changeProfile(db, userId, body)), ...abilities }),
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account', response: NO_CONTENT } },
    async ({ userId }, reply) => {
      await deleteAccount(services, userId);
      return reply.code(204).send();
    },
  );
}
