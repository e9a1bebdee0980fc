import {
  refreshSchema,
  resetSchema,
  signInSchema,
  signUpSchema
} from '@shooting/sync/service/account-requests';
import { refusal } from '@shooting/sync/service/api-error';
import { z } from 'zod';
import { grantAnswerSchema, grantOf } from '../account/profile';
import type { Routes } from '../context';
import { createAccount, resetPassword, signIn } from './credentials';
import { endSignIn, refreshTokens } from './grants';
import { countSignUp, limitGuesses } from './rate-limits';
import { hashPassword } from './secrets';

function publicRoute<Body extends z.ZodType>(
  summary: string,
  body: Body,
  response: Record<number, z.ZodType> = { 200: grantAnswerSchema }
) {
  return {
    config: { isPublic: true },
    schema: { tags: ['auth'], summary, body, response }
  };
}

export const authRoutes: Routes = async (app, context) => {
  app.post(
    '/auth/signup',
    publicRoute('Create an account', signUpSchema, { 201: grantAnswerSchema }),
    async ({ body, ip }, reply) => {
      await countSignUp(context, ip);

      const signedIn = await createAccount(
        context,
        body.email,
        await hashPassword(body.password)
      );

      return reply.code(201).send(await grantOf(context, signedIn));
    }
  );

  app.post(
    '/auth/login',
    publicRoute('Sign in', signInSchema),
    async ({ body: { email, password }, ip }) => {
      const signedIn = await limitGuesses(
        context,
        { account: email, secret: 'password', address: ip },
        () => signIn(context, email, password)
      );

      if (!signedIn) {
        throw refusal('invalid_credentials');
      }

      return grantOf(context, signedIn);
    }
  );

  app.post(
    '/auth/refresh',
    publicRoute('Get new tokens', refreshSchema),
    async ({ body }) =>
      grantOf(context, await refreshTokens(context, body.refreshToken))
  );

  app.post(
    '/auth/logout',
    publicRoute('Sign one device out', refreshSchema, { 204: z.null() }),
    async ({ body }, reply) => {
      await endSignIn(context.db, body.refreshToken);

      return reply.code(204).send(null);
    }
  );

  app.post(
    '/auth/reset',
    publicRoute('Set a new password with a recovery code', resetSchema),
    async ({ body, ip }) => {
      const signedIn = await limitGuesses(
        context,
        { account: body.email, secret: 'recovery-code', address: ip },
        () => resetPassword(context, body)
      );

      if (!signedIn) {
        throw refusal('invalid_recovery_code');
      }

      return grantOf(context, signedIn);
    }
  );
};
