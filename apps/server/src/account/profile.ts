import { profileSchema, type Profile } from '@shooting/api/account-requests';
import { readSettings } from '@shooting/api/account-settings';
import { z } from 'zod';
import type { SignedIn } from '../auth/grants';
import type { ServerContext } from '../context';
import { getUserRecords } from '../records/user-records';
import type { User } from './users.table';

export const grantAnswerSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresIn: z.int().describe('Seconds until the access token ends.'),
  user: profileSchema
});

export async function readProfile(
  context: ServerContext,
  user: User
): Promise<Profile> {
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    hasRecoveryCode: user.recoveryCodeHash !== null,
    ...(await readSettings(getUserRecords(context, user)))
  };
}

export async function describeGrant(
  context: ServerContext,
  { user, tokens }: SignedIn
): Promise<z.infer<typeof grantAnswerSchema>> {
  return {
    ...tokens,
    expiresIn: context.settings.accessTokenSeconds,
    user: await readProfile(context, user)
  };
}
