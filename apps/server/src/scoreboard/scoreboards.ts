import {
  DEFAULT_PROVIDER,
  type ScoreboardLink,
  type ScoreboardSync
} from '@shooting/api/scoreboard';
import { ApiError, invalidInput } from '@shooting/sync/service/api-error';
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import { startAccountService } from './accounts/account-service';
import { describeNoChange, type LinkService } from './link-service';
import { selectLink, selectLinks } from './links.repository';
import type { ProviderError } from './provider';
import { createProviderHttp } from './provider-http';
import type { ProviderFacts } from './providers/define-provider';
import { PROVIDERS, splitProviderIds } from './providers/provider-list';
import { startRangeService, type RangeService } from './ranges/range-service';
import type { Link } from './scoreboard.table';

const REPEAT_LOG_AFTER_MS = 60_000;

interface Scoreboard extends ProviderFacts {
  /** Missing while the provider is off. */
  service?: LinkService | RangeService;
}

/** An outage meets every account, so the same line is not repeated for each. */
function createFailureLog(log: FastifyBaseLogger, provider: string) {
  const logged = new LRUCache<string, true>({
    max: 100,
    ttl: REPEAT_LOG_AFTER_MS
  });

  return ({ problem, message }: ProviderError) => {
    if (!logged.has(message)) {
      logged.set(message, true);
      log[problem === 'refused' ? 'info' : 'warn'](
        { provider, problem },
        `scoreboard: ${message}`
      );
    }
  };
}

function startService(
  definition: (typeof PROVIDERS)[number],
  context: ServerContext,
  log: FastifyBaseLogger
): Scoreboard['service'] {
  const { settings } = context;
  const { id, hasOwnKey } = definition;
  const timeoutMs = settings.scoreboardTimeoutMs;
  const provider =
    (hasOwnKey ??
      splitProviderIds(settings.scoreboardProviders).includes(id)) &&
    definition.create(settings, {
      http: createProviderHttp({
        requestsPerSecond: settings.scoreboardRequestsPerSecond,
        timeoutMs
      }),
      timeoutMs,
      warn: message => log.warn(message)
    });
  const shared = {
    ...context,
    providerId: id,
    log,
    logFailure: createFailureLog(log, id)
  };

  if (!provider) {
    return undefined;
  }

  return provider.kind === 'account'
    ? startAccountService({ ...shared, provider })
    : startRangeService({ ...shared, provider });
}

/** All that the user may see of a link. */
async function describeLink(
  { id, kind, name, setup, service }: Scoreboard,
  link: Link | undefined
): Promise<ScoreboardLink> {
  return {
    provider: id,
    kind,
    status: link?.status ?? 'unlinked',
    lastSyncAt: link?.lastSyncAt?.toISOString() ?? null,
    providerName: service ? name : null,
    setup,
    accountName: link?.accountName ?? null,
    problem: link?.problem ?? null,
    history: link?.history ?? [],
    progress: null,
    skipped: [],
    skippedCount: 0,
    waiting: 0,
    importedCount: 0,
    follow: null,
    ...(link && (await service?.describe(link)))
  };
}

/** A failure outranks a success, and a success a link that has simply ended. */
function rankOutcome({ status, problem }: ScoreboardSync): number {
  return problem
    ? 2 + Number(status !== 'linked')
    : Number(status === 'linked');
}

export function requireService({ name, setup, service }: Scoreboard) {
  if (!service) {
    throw new ApiError(
      409,
      'scoreboard_off',
      `${name} is off on this server. Its operator has to set ${setup}.`
    );
  }

  return service;
}

export type Scoreboards = ReturnType<typeof startScoreboards>;

/** Every provider, with the work of those that are on. */
export function startScoreboards(
  context: ServerContext,
  log: FastifyBaseLogger
) {
  const { db } = context;
  const all = PROVIDERS.map((definition): Scoreboard => ({
    ...definition,
    service: startService(definition, context, log)
  }));

  function find(id = DEFAULT_PROVIDER): Scoreboard {
    const scoreboard = all.find(each => each.id === id);

    if (!scoreboard) {
      throw invalidInput(
        `provider: Expected one of ${all.map(each => each.id).join(', ')}.`
      );
    }

    return scoreboard;
  }

  async function pairWithLinks(userId: string, scoreboards: Scoreboard[]) {
    const links = await selectLinks(db, userId);

    return scoreboards.map(
      each =>
        [each, links.find(({ provider }) => provider === each.id)] as const
    );
  }

  return {
    find,

    describe: async (scoreboard: Scoreboard, userId: string) =>
      describeLink(
        scoreboard,
        await selectLink(db, { userId, provider: scoreboard.id })
      ),

    describeAll: async (userId: string) =>
      Promise.all(
        (await pairWithLinks(userId, all)).map(pair => describeLink(...pair))
      ),

    /** Asks the providers side by side, and each one's sessions are saved as soon as it answers. */
    async syncNow(
      userId: string,
      only: string | undefined,
      isFull?: boolean
    ): Promise<ScoreboardSync> {
      const pairs = await pairWithLinks(userId, only ? [find(only)] : all);
      const outcomes = await Promise.all(
        pairs.flatMap(([{ service }, link]) =>
          link && service ? [service.syncNow(userId, isFull)] : []
        )
      );

      return {
        ...(maxBy(outcomes, rankOutcome) ?? describeNoChange()),
        added: sumBy(outcomes, ({ added }) => added),
        updated: sumBy(outcomes, ({ updated }) => updated),
        waiting: sumBy(outcomes, ({ waiting }) => waiting),
        more: outcomes.some(({ more }) => more)
      };
    },

    async stop(): Promise<void> {
      await Promise.all(
        all.flatMap(({ service }) => (service ? [service.stop()] : []))
      );
    }
  };
}
