import type { ServerSettings } from '../settings';
import type { ScoreboardProvider } from './provider';
import { createProviderHttp } from './provider-http';
import { createSiusProvider } from './sius/sius-provider';

const SIUS_AUTH_URL = 'https://shootingsportscloud.com:8597';
const SIUS_API_URL = 'https://shootingsportscloud.com:8598';

/** None until the operator gives a client id of their own. */
export function configuredProvider(
  settings: ServerSettings
): ScoreboardProvider | undefined {
  const { siusClientId: clientId, siusRedirectUri: redirectUri } = settings;

  if (!clientId || !redirectUri) {
    return undefined;
  }

  return createSiusProvider(
    {
      clientId,
      redirectUri,
      authUrl: settings.siusAuthUrl ?? SIUS_AUTH_URL,
      apiUrl: settings.siusApiUrl ?? SIUS_API_URL
    },
    createProviderHttp({
      requestsPerSecond: settings.scoreboardRequestsPerSecond,
      timeoutMs: settings.scoreboardTimeoutMs
    })
  );
}
