import { z } from 'zod';

export const PASSWORD_LENGTH = { min: 8, max: 1024 } as const;

export const MAX_DEVICE_NAME_LENGTH = 100;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }).max(254));

export const newPasswordSchema = z
  .string()
  .min(PASSWORD_LENGTH.min, 'A password needs at least 8 characters.')
  .max(PASSWORD_LENGTH.max);

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string()
});

/** The answer to sign-up, sign-in, a refresh and a new password. The user's settings come beside these fields. */
export const grantSchema = tokensSchema.extend({
  user: z.looseObject({ id: z.string(), email: z.string() })
});

const deviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  signedInAt: z.string().nullable(),
  /** When it last got new tokens. */
  lastActiveAt: z.string(),
  isCurrent: z.boolean()
});

export const deviceListSchema = z.object({ devices: z.array(deviceSchema) });

/** The caller's own device first, then the most recently active. */
export function compareDevices(a: Device, b: Device): number {
  return (
    Number(b.isCurrent) - Number(a.isCurrent) ||
    b.lastActiveAt.localeCompare(a.lastActiveAt)
  );
}

/** A refresh token without its secret. It opens nothing, but can sign out and is told when the account was deleted. */
export function toTokenStub(refreshToken: string): string {
  return refreshToken.slice(0, refreshToken.lastIndexOf('.') + 1);
}

export type Device = z.infer<typeof deviceSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type Grant = z.infer<typeof grantSchema>;
