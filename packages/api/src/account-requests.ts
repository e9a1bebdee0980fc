import { instant } from '@shooting/domain/schemas/fields';
import { settingsSchema } from '@shooting/domain/schemas/settings.schema';
import {
  emailSchema,
  MAX_DEVICE_NAME_LENGTH,
  newPasswordSchema,
  PASSWORD_LENGTH
} from '@shooting/sync/protocol/accounts';
import { z } from 'zod';

const email = emailSchema.refine(
  address => !/[\p{Cc}\p{Cs}]/u.test(address),
  'Invalid email address'
);
const secret = z.string().max(PASSWORD_LENGTH.max);
const deviceName = z.string().max(MAX_DEVICE_NAME_LENGTH).nullish();

export const signUpSchema = z.object({
  email,
  password: newPasswordSchema,
  deviceName
});

export const signInSchema = z.object({ email, password: secret, deviceName });

export const refreshSchema = z.object({ refreshToken: secret });

export const resetSchema = z.object({
  email,
  recoveryCode: secret,
  newPassword: newPasswordSchema,
  deviceName
});

export const recoveryCodeRequestSchema = z.object(
  { password: secret },
  'password: A recovery code needs the current password.'
);

export const passwordChangeSchema = z.object({
  currentPassword: secret,
  newPassword: newPasswordSchema
});

export const settingsChangeSchema = settingsSchema.partial();

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: instant,
  hasRecoveryCode: z.boolean(),
  ...settingsSchema.shape
});

export type Profile = z.infer<typeof profileSchema>;

/** People copy a code in either case, with or without its dashes. */
export function normaliseRecoveryCode(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z\d]/g, '');
}
