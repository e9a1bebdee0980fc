import {
  refreshSchema,
  resetSchema,
  signInSchema,
  signUpSchema
} from '@shooting/api/account-requests';
import { refusal } from '@shooting/sync/service/api-error';
import { z } from 'zod';
import { grantAnswerSchema, describeGrant } from '../account/profile';
import type { Routes } from '../context';
import { createAccount, resetPassword, signIn } from './credentials';
import { getDeviceName } from './devices';
import { refreshTokens, signOut } from './grants';
import { countSignUp, limitGuesses } from './rate-limits';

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

function passwordRoute<Body extends z.ZodType>(
  ...route: Parameters<typeof publicRoute<Body>>
) {
  return {
    ...publicRoute(...route),
    config: { isPublic: true, hashesPassword: true }
  };
}

export const authRoutes: Routes = async (app, context) => {
  app.post(
    '/auth/signup',
    passwordRoute('Create an account', signUpSchema, {
      201: grantAnswerSchema
    }),
    async (request, reply) => {
      await countSignUp(context, request.ip);

      const signedIn = await createAccount(
        context,
        request.body,
        getDeviceName(request)
      );

      return reply.code(201).send(await describeGrant(context, signedIn));
    }
  );

  app.post(
    '/auth/login',
    passwordRoute('Sign in', signInSchema),
    async request => {
      const { body, ip } = request;
      const signedIn = await limitGuesses(
        context,
        { account: body.email, secret: 'password', address: ip },
        () => signIn(context, body, getDeviceName(request))
      );

      if (!signedIn) {
        throw refusal('invalid_credentials');
      }

      return describeGrant(context, signedIn);
    }
  );

  app.post(
    '/auth/refresh',
    publicRoute('Get new tokens', refreshSchema),
    async ({ body }) =>
      describeGrant(context, await refreshTokens(context, body.refreshToken))
  );

  app.post(
    '/auth/logout',
    publicRoute('Sign one device out', refreshSchema, { 204: z.null() }),
    async ({ body }, reply) => {
      await signOut(context.db, body.refreshToken);

      return reply.code(204).send(null);
    }
  );

  app.post(
    '/auth/reset',
    passwordRoute('Set a new password with a recovery code', resetSchema),
    async request => {
      const { body, ip } = request;
      const signedIn = await limitGuesses(
        context,
        { account: body.email, secret: 'recovery-code', address: ip },
        () => resetPassword(context, body, getDeviceName(request))
      );

      if (!signedIn) {
        throw refusal('invalid_recovery_code');
      }

      return describeGrant(context, signedIn);
    }
  );
};
