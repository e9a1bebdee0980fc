import { z } from 'zod';

export const PASSWORD_LENGTH = { min: 8, max: 1024 } as const;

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

export type Tokens = z.infer<typeof tokensSchema>;
export type Grant = z.infer<typeof grantSchema>;
