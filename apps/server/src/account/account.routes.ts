import {
  passwordChangeSchema,
  profileSchema,
  recoveryCodeRequestSchema,
  settingsChangeSchema
} from '@shooting/api/account-requests';
import { changeSettings } from '@shooting/api/account-settings';
import { recordParamsSchema } from '@shooting/api/record-requests';
import { deviceListSchema } from '@shooting/sync/protocol/accounts';
import { refusal } from '@shooting/sync/service/api-error';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { changePassword, replaceRecoveryCode } from '../auth/credentials';
import { listDevices } from '../auth/devices';
import { signDeviceOut } from '../auth/grants';
import { limitGuesses } from '../auth/rate-limits';
import type { Routes } from '../context';
import { getUserRecords } from '../records/user-records';
import { deleteAccount } from './delete-account';
import { grantAnswerSchema, describeGrant, readProfile } from './profile';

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
    ({ user }) => readProfile(context, user)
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
      await changeSettings(getUserRecords(context, user), body, randomUUID);

      return readProfile(context, user);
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
      config: { hashesPassword: true },
      schema: {
        tags,
        summary: 'Change the password and sign other devices out',
        body: passwordChangeSchema,
        response: { 200: grantAnswerSchema }
      }
    },
    async ({ user, device, body, ip }) => {
      const signedIn = await limitGuesses(
        context,
        { account: user.email, secret: 'password', address: ip },
        () => changePassword(context, user, body, device.name)
      );

      if (!signedIn) {
        throw refusal('wrong_password');
      }

      return describeGrant(context, signedIn);
    }
  );

  app.post(
    '/account/recovery-code',
    {
      config: { hashesPassword: true },
      schema: {
        tags,
        summary: 'Make a recovery code in place of the last one',
        body: recoveryCodeRequestSchema,
        response: { 200: z.object({ recoveryCode: z.string() }) }
      }
    },
    async ({ user, body, ip }) => {
      const recoveryCode = await limitGuesses(
        context,
        { account: user.email, secret: 'password', address: ip },
        () => replaceRecoveryCode(context, user, body.password)
      );

      if (!recoveryCode) {
        throw refusal('wrong_password');
      }

      return { recoveryCode };
    }
  );

  app.get(
    '/account/devices',
    {
      schema: {
        tags,
        summary: 'List the devices that are signed in',
        response: { 200: deviceListSchema }
      }
    },
    async ({ user, device }) => ({
      devices: await listDevices(context, user.id, device.id)
    })
  );

  app.delete(
    '/account/devices/:id',
    {
      schema: {
        tags,
        summary: 'Sign a device out',
        params: recordParamsSchema,
        response: { 204: z.null() }
      }
    },
    async ({ user, params }, reply) => {
      if (!(await signDeviceOut(context.db, user.id, params.id))) {
        throw refusal('not_found');
      }

      return reply.code(204).send(null);
    }
  );
};
