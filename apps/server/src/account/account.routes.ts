import {
  passwordChangeSchema,
  profileSchema,
  settingsChangeSchema
} from '@shooting/sync/service/account-requests';
import { changeSettings } from '@shooting/sync/service/account-settings';
import { refusal } from '@shooting/sync/service/api-error';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { changePassword, replaceRecoveryCode } from '../auth/credentials';
import { limitGuesses } from '../auth/rate-limits';
import type { Routes } from '../context';
import { recordsOf } from '../records/user-records';
import { deleteAccount } from './delete-account';
import { grantAnswerSchema, grantOf, profileOf } from './profile';

const tags = ['account'];

export const accountRoutes: Routes = async (app, context) => {
  app.get(
    '/account',
    {
      schema: {
        tags,
        summary: 'Read the profile and settings',
        response: { 200: profileSchema }
      }
    },
    ({ user }) => profileOf(context, user)
  );

  app.patch(
    '/account',
    {
      schema: {
        tags,
        summary: 'Change settings',
        body: settingsChangeSchema,
        response: { 200: profileSchema }
      }
    },
    async ({ user, body }) => {
      await changeSettings(recordsOf(context, user), body, randomUUID);

      return profileOf(context, user);
    }
  );

  app.delete(
    '/account',
    {
      schema: {
        tags,
        summary: 'Delete the account and all its data',
        response: { 204: z.null() }
      }
    },
    async ({ user }, reply) => {
      await deleteAccount(context.db, user);

      return reply.code(204).send(null);
    }
  );

  app.post(
    '/account/password',
    {
      schema: {
        tags,
        summary: 'Change the password and sign other devices out',
        body: passwordChangeSchema,
        response: { 200: grantAnswerSchema }
      }
    },
    async ({ user, body, ip }) => {
      const signedIn = await limitGuesses(
        context,
        { account: user.email, secret: 'password', address: ip },
        () => changePassword(context, user, body)
      );

      if (!signedIn) {
        throw refusal('wrong_password');
      }

      return grantOf(context, signedIn);
    }
  );

  app.post(
    '/account/recovery-code',
    {
      schema: {
        tags,
        summary: 'Make a recovery code in place of the last one',
        response: { 200: z.object({ recoveryCode: z.string() }) }
      }
    },
    async ({ user }) => ({
      recoveryCode: await replaceRecoveryCode(context, user)
    })
  );
};
