import { z } from 'zod';
import { defineProvider, origin } from '../define-provider';
import { ProviderError, type AccountProvider } from '../../provider';
import { parseJson, type ProviderHttp } from '../../provider-http';
import { NO_ID, parseExerciseList } from './sius-list';
import type { SiusSettings } from './sius-settings';
import { parseShotReply } from './sius-shots';
import { signInToSius } from './sius-sign-in';
import { requestTokens } from './sius-tokens';

const PAGE_SIZE = 100;

/** The service answers 500 unless every one of these members is present. */
function loadOptions(skip: number): string {
  return JSON.stringify({
    sort: [{ selector: 'exerciseDate', desc: true }],
    group: null,
    searchOperation: 'contains',
    searchValue: null,
    skip,
    take: PAGE_SIZE,
    userData: {},
    stringToLower: true
  });
}

/** SIUS Shooting Sports Cloud. It has no published API, and this adapter is unverified against it. */
export function createSiusProvider(
  settings: SiusSettings,
  http: ProviderHttp
): AccountProvider {
  async function read(path: string, accessToken: string): Promise<unknown> {
    const reply = await http({
      url: new URL(path, settings.apiUrl),
      headers: {
        accept: 'application/json',
        authorization: `Bearer ${accessToken}`
      }
    });

    if (reply.status !== 200) {
      throw new ProviderError(
        [401, 403].includes(reply.status) ? 'refused' : 'unreadable',
        `The training service answered ${reply.status}.`
      );
    }

    return parseJson(reply);
  }

  return {
    kind: 'account',

    signIn: credentials => signInToSius(http, settings, credentials),

    async refresh(refreshToken) {
      const { tokens } = await requestTokens(http, settings, {
        grant_type: 'refresh_token',
        refresh_token: refreshToken
      });

      return tokens;
    },

    async listExercises({ accessToken, timeZone }, offset) {
      const options = encodeURIComponent(loadOptions(offset));
      const exercises = parseExerciseList(
        await read(`/api/user-results?loadOptions=${options}`, accessToken),
        timeZone
      );

      // `totalCount` is always -1, so only a short page marks the end.
      return {
        exercises,
        nextOffset:
          exercises.length < PAGE_SIZE ? null : offset + exercises.length
      };
    },

    async fetchShots({ accessToken, timeZone }, { externalId, name }) {
      if (externalId.startsWith(NO_ID)) {
        throw new ProviderError('unreadable', 'The exercise has no id.');
      }

      const path = `/api/user-results/${encodeURIComponent(externalId)}/shots`;

      return parseShotReply(await read(path, accessToken), name, timeZone);
    }
  };
}

export const sius = defineProvider({
  id: 'sius',
  name: 'SIUS',
  kind: 'account',
  setup: 'SIUS_CLIENT_ID, SIUS_REDIRECT_URI',
  hasOwnKey: true,
  settings: {
    siusClientId: z.string().optional(),
    siusClientSecret: z.string().optional(),
    siusRedirectUri: z.url().optional(),
    siusAuthUrl: origin.default('https://shootingsportscloud.com:8597'),
    siusApiUrl: origin.default('https://shootingsportscloud.com:8598')
  },
  create(settings, { http, warn }) {
    const { siusClientId: clientId, siusRedirectUri: redirectUri } = settings;

    if (clientId && redirectUri) {
      return createSiusProvider(
        {
          clientId,
          redirectUri,
          clientSecret: settings.siusClientSecret,
          authUrl: settings.siusAuthUrl,
          apiUrl: settings.siusApiUrl
        },
        http
      );
    }

    if (clientId ?? redirectUri) {
      warn('SIUS is off: it needs both SIUS_CLIENT_ID and SIUS_REDIRECT_URI.');
    }

    return undefined;
  }
});
