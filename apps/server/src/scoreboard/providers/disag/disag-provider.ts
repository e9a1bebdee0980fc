import {
  ProviderError,
  type AccountProvider,
  type ProviderTokens,
  type Reader
} from '../../provider';
import {
  parseJson,
  type ProviderHttp,
  type ProviderReply
} from '../../provider-http';
import { defineProvider, origin } from '../define-provider';
import { parseResultPage, type DisagResult } from './disag-results';

const DEVICE_NAME = 'Shooting Sport Training';
/** The token has no known end. */
const TOKEN_SECONDS = 10 * 365 * 86_400;
const TOKEN = /^"?([\w|.~+/=:-]{1,2000})"?$/;
/** "Token" alone proves nothing: it is in the address, and gateways have tokens of their own. */
const REFUSAL =
  /unauthenticated|credentials|password|(invalid|expired|revoked)[ _]token|token (is |has )?(invalid|expired|revoked)/i;
/** One reply may hold a whole history with its shots. */
const MAX_LIST_MB = 40;
const MAX_PAGES = 2000;

const getStart = ({ exercise }: DisagResult) => exercise.startedAt ?? 0;

function toTokens(token: string): ProviderTokens {
  return {
    accessToken: token,
    refreshToken: token,
    accessSeconds: TOKEN_SECONDS
  };
}

/** The status of a refusal is not known, but a gateway's comes as a page or speaks of nothing of ours. */
function isRefusal({ status, text }: ProviderReply): boolean {
  return (
    !text.trimStart().startsWith('<') &&
    ([401, 422].includes(status) ||
      ([400, 403].includes(status) && REFUSAL.test(text)))
  );
}

function describeFailure(
  { status }: ProviderReply,
  isRefused: boolean
): ProviderError {
  const problem = [400, 401, 403].includes(status)
    ? 'unreachable'
    : 'unreadable';

  return new ProviderError(
    isRefused ? 'refused' : problem,
    `DISAG answered ${status}.`
  );
}

/** The order of the pages is not known, so the rest is skipped only when they show that it is older. */
function reachesBack(results: DisagResult[], since: number): boolean {
  const starts = results.flatMap(({ exercise }) => exercise.startedAt ?? []);
  const oldest = starts.at(-1) ?? Infinity;

  return (
    oldest < since &&
    oldest < (starts[0] ?? 0) &&
    starts.every((start, at) => start <= (starts[at - 1] ?? start))
  );
}

/** DISAG ShotsApp. It has no published API, and this adapter is unverified against it. It only reads. */
function createDisagProvider(url: string, http: ProviderHttp): AccountProvider {
  /** The list carries the shots, so it is kept for the rest of the turn. */
  const lists = new WeakMap<Reader, ReturnType<typeof readResults>>();

  const get = (address: URL, token: string) =>
    http({
      url: address,
      headers: { accept: 'application/json', authorization: `Bearer ${token}` },
      maxReplyMb: MAX_LIST_MB
    });

  async function readResults(
    { accessToken, timeZone }: Reader,
    since = -Infinity
  ) {
    const first = new URL('/api/results', url);
    const results = new Map<string, DisagResult>();
    let address = first;
    let length = 0;

    for (
      let pages = 0;
      pages < MAX_PAGES && length <= MAX_LIST_MB * 2 ** 20;
      pages++
    ) {
      const reply = await get(address, accessToken);

      if (reply.status !== 200) {
        throw describeFailure(reply, isRefusal(reply));
      }

      const { results: listed, next } = parseResultPage(
        parseJson(reply),
        timeZone
      );
      const known = results.size;

      listed.forEach(result => results.set(result.exercise.externalId, result));
      length += reply.text.length;

      if (!next || listed.length === 0) {
        return { results, isWhole: true };
      }

      if (reachesBack([...results.values()], since)) {
        return { results, isWhole: false };
      }

      if (
        !URL.canParse(next, address.href) ||
        new URL(next, address).origin !== first.origin
      ) {
        // The token goes nowhere else. What was read is still good.
        return { results, isWhole: false, isCutOff: true };
      }

      if (results.size === known) {
        break;
      }

      address = new URL(next, address);
    }

    return { results, isWhole: false, isCutOff: true };
  }

  function remember(reader: Reader, since?: number) {
    const list = readResults(reader, since);

    lists.set(reader, list);

    return list;
  }

  return {
    kind: 'account',

    async signIn({ email, password }) {
      const form = new FormData();

      form.set('email', email);
      form.set('password', password);
      form.set('device_name', DEVICE_NAME);

      const reply = await http({
        url: new URL('/api/token', url),
        headers: { accept: 'application/json' },
        form
      });
      const [, token] = TOKEN.exec(reply.text.trim()) ?? [];

      if (reply.status !== 200 || !token) {
        throw describeFailure(reply, isRefusal(reply));
      }

      return { externalUserId: email.toLowerCase(), tokens: toTokens(token) };
    },

    /** There is no refresh, but the profile tells whether the token is still good. */
    async refresh(token) {
      const reply = await get(new URL('/api/user/profile', url), token);

      if (reply.status !== 200) {
        throw describeFailure(reply, isRefusal(reply));
      }

      return toTokens(token);
    },

    async listExercises(reader, offset, since) {
      const { results, isWhole, isCutOff } = await remember(
        reader,
        offset === 0 ? since : undefined
      );

      return {
        exercises: [...results.values()]
          .sort((a, b) => getStart(b) - getStart(a))
          .map(({ exercise }) => exercise),
        nextOffset: isWhole || isCutOff ? null : results.size,
        isCutOff
      };
    },

    async fetchShots(reader, { externalId }) {
      const kept = lists.get(reader) ?? remember(reader);
      let list = await kept;

      if (!list.isWhole && !list.results.has(externalId)) {
        const latest = lists.get(reader);

        // Exercises are fetched side by side, and share one reading of the whole list.
        list = await (latest && latest !== kept ? latest : remember(reader));
      }

      const result = list.results.get(externalId);

      if (!result) {
        throw new ProviderError('unreadable', 'The result is not in the list.');
      }

      return result.readShots();
    }
  };
}

export const disag = defineProvider({
  id: 'disag',
  name: 'DISAG',
  kind: 'account',
  setup: 'SCOREBOARD_PROVIDERS=disag',
  settings: { disagUrl: origin.default('https://shotsapp.disag.de') },
  create: ({ disagUrl }, { http }) => createDisagProvider(disagUrl, http)
});
