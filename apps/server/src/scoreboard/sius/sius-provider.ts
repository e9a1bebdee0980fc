import { ProviderError, type ScoreboardProvider } from '../provider';
import { jsonOf, type ProviderHttp } from '../provider-http';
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
): ScoreboardProvider {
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

    return jsonOf(reply);
  }

  return {
    id: 'sius',
    name: 'SIUS',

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
