import { z } from 'zod';
import { ProviderError, type ProviderTokens } from '../../provider';
import { parseJson, type ProviderHttp } from '../../provider-http';
import type { SiusSettings } from './sius-settings';

const USUAL_ACCESS_SECONDS = 1799;

/** These fault the operator's client id, so users must not lose their links over them. */
const CLIENT_ERRORS = /\b(invalid_client|unauthorized_client)\b/;
const INVALID_GRANT = /\binvalid_grant\b/;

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

export function refuseClientError(
  text: string,
  { clientSecret }: SiusSettings
): void {
  if (CLIENT_ERRORS.test(text)) {
    throw new ProviderError(
      'client_refused',
      clientSecret
        ? 'SIUS refuses SIUS_CLIENT_ID or SIUS_CLIENT_SECRET.'
        : 'SIUS refuses SIUS_CLIENT_ID, or wants a client secret: set SIUS_CLIENT_SECRET.'
    );
  }
}

/** Exchanges a sign-in code or a refresh token. */
export async function requestTokens(
  http: ProviderHttp,
  settings: SiusSettings,
  grant: Record<string, string>
): Promise<{ tokens: ProviderTokens; userId: string | undefined }> {
  const reply = await http({
    url: new URL('/oauth2/token', settings.authUrl),
    form: {
      ...grant,
      client_id: settings.clientId,
      ...(settings.clientSecret && { client_secret: settings.clientSecret })
    }
  });

  if (reply.status !== 200) {
    refuseClientError(reply.text, settings);

    // Only this proves that a refresh token has ended: a gateway can send a bare 400 or 403.
    const isEnded = INVALID_GRANT.test(reply.text);
    // A sign-in code is refused only after the password was accepted.
    const refusal = grant.refresh_token ? 'refused' : 'unreadable';

    throw new ProviderError(
      isEnded ? refusal : 'unreachable',
      `The token service answered ${reply.status}.`
    );
  }

  const answer = tokenReplySchema.safeParse(parseJson(reply)).data;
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
