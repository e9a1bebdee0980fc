import { rangeKeySchema, type RangeAddress } from '@shooting/api/scoreboard';
import { z } from 'zod';
import { ProviderError, type RangeProvider } from '../../provider';
import { parseJson, type ProviderHttp } from '../../provider-http';
import { defineProvider, origin } from '../define-provider';
import { looseText } from '../loose-fields';
import { watchValue } from './firebase-stream';
import { parseLanes } from './megalink-lanes';

const namesSchema = z
  .object({
    hostName: looseText(),
    rangeName: looseText(),
    eventName: looseText()
  })
  .catch({ hostName: '', rangeName: '', eventName: '' });

/** Numbered keys come as a list with nulls. */
function listChildren(node: unknown): [string, unknown][] {
  return Object.entries(typeof node === 'object' ? (node ?? {}) : {}).filter(
    ([key, child]) => child && rangeKeySchema.safeParse(key).success
  );
}

/** Megalink Live. It has no published API, and this adapter is unverified against it. */
function createMegalinkProvider(
  base: string,
  http: ProviderHttp,
  timeoutMs: number
): RangeProvider {
  const toUrl = ({ club, range }: RangeAddress) =>
    new URL(
      `/data/${encodeURIComponent(club)}/${encodeURIComponent(range)}.json`,
      base
    );

  async function read(url: URL): Promise<unknown> {
    const reply = await http({ url, headers: { accept: 'application/json' } });

    if (reply.status !== 200) {
      throw new ProviderError('unreachable', `It answered ${reply.status}.`);
    }

    return parseJson(reply);
  }

  return {
    kind: 'range',

    async listRanges() {
      const clubs = await read(new URL('/hosts_active.json', base));

      if (typeof clubs !== 'object') {
        throw new ProviderError('unreadable', 'The reply holds no list.');
      }

      return listChildren(clubs).flatMap(([club, ranges]) =>
        listChildren(ranges).map(([range, entry]) => {
          const { hostName, rangeName, eventName } = namesSchema.parse(entry);

          return {
            club,
            range,
            clubName: hostName || club,
            rangeName: rangeName || range,
            eventName
          };
        })
      );
    },

    readLanes: async address => parseLanes(await read(toUrl(address))),

    async *watchLanes(address, signal) {
      for await (const { state, polledAt } of watchValue(
        toUrl(address),
        signal,
        timeoutMs
      )) {
        yield { lanes: parseLanes(state), polledAt };
      }
    }
  };
}

export const megalink = defineProvider({
  id: 'megalink',
  name: 'Megalink',
  kind: 'range',
  setup: 'SCOREBOARD_PROVIDERS=megalink',
  settings: {
    megalinkUrl: origin.default(
      'https://mllivearena-default-rtdb.europe-west1.firebasedatabase.app'
    )
  },
  create: ({ megalinkUrl }, { http, timeoutMs }) =>
    createMegalinkProvider(megalinkUrl, http, timeoutMs)
});
