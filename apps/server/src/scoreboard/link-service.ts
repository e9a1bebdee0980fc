import type {
  LinkRequest,
  ScoreboardLink,
  ScoreboardSync
} from '@shooting/api/scoreboard';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../context';
import type { ProviderError } from './provider';
import type { Link } from './scoreboard.table';

export interface ServiceContext<Provider> extends ServerContext {
  provider: Provider;
  providerId: string;
  log: FastifyBaseLogger;
  logFailure: (failure: ProviderError) => void;
}

/** All that is done for one provider's links. Each has its own workers and request cap. */
export interface LinkService {
  /** Gives the reason when it fails, which leaves an earlier link as it is. */
  link: (
    caller: { userId: string; address: string },
    request: LinkRequest
  ) => Promise<ProviderError | undefined>;
  describe: (link: Link) => Promise<Partial<ScoreboardLink>>;
  syncNow: (userId: string, isFull?: boolean) => Promise<ScoreboardSync>;
  /** Runs before a link is deleted. */
  forget?: (userId: string) => Promise<void>;
  stop: () => Promise<void>;
}

export function describeNoChange(link?: Link): ScoreboardSync {
  return {
    status: link?.status ?? 'unlinked',
    added: 0,
    updated: 0,
    waiting: 0,
    more: false,
    problem: link?.problem ?? null
  };
}
