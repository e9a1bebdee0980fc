import { z } from 'zod';
import { ProviderError, type ProviderTokens } from '../provider';
import { jsonOf, type ProviderHttp } from '../provider-http';
import type { SiusSettings } from './sius-settings';

const USUAL_ACCESS_SECONDS = 1799;

/** These fault the operator's client id, so users must not lose their links over them. */
const CLIENT_ERRORS = /"(invalid_client|unauthorized_client)"/;

const tokenReplySchema = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  refresh_token: z.string().min(1).nullish().catch(undefined),
  expires_in: z.coerce.number().min(1).catch(USUAL_ACCESS_SECONDS),
  userId: z
    .string()
    .regex(/^[ -~]{1,200}$/)
    .optional()
    .catch(undefined)
});

/** Exchanges a sign-in code or a refresh token. */
export async function requestTokens(
  http: ProviderHttp,
  settings: SiusSettings,
  grant: Record<string, string>
): Promise<{ tokens: ProviderTokens; userId: string | undefined }> {
  const reply = await http({
    url: new URL('/oauth2/token', settings.authUrl),
    form: { ...grant, client_id: settings.clientId }
  });

  if (reply.status !== 200) {
    if (CLIENT_ERRORS.test(reply.text)) {
      throw new ProviderError('unreadable', 'SIUS refuses SIUS_CLIENT_ID.');
    }

    // A sign-in code is refused only after the password was accepted.
    const isRefusal =
      grant.refresh_token !== undefined &&
      ([400, 401].includes(reply.status) ||
        reply.text.includes('invalid_grant'));

    throw new ProviderError(
      isRefusal ? 'refused' : 'unreadable',
      `The token service answered ${reply.status}.`
    );
  }

  const answer = tokenReplySchema.safeParse(jsonOf(reply)).data;
  const refreshToken = answer?.refresh_token ?? grant.refresh_token;

  if (!answer || !refreshToken) {
    throw new ProviderError('unreadable', 'The token reply lacks a token.');
  }

  return {
    userId: answer.userId,
    tokens: {
      refreshToken,
      accessToken: answer.access_token,
      accessSeconds: answer.expires_in
    }
  };
}
