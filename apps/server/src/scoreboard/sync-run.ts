import type { ServerContext } from '../context';
import type { Reader, ScoreboardProvider } from './provider';
import type { Link } from './scoreboard.table';

export interface ScoreboardContext extends ServerContext {
  provider: ScoreboardProvider;
}

/** One turn of syncing one link. */
export interface SyncRun {
  context: ScoreboardContext;
  /** As it was when the turn began. */
  link: Link;
  /** The user asked, so nothing waits for its retry time. */
  isRequested: boolean;
  /** True once the turn should end, at the next point from which it can resume. */
  isOver: () => boolean;
  /** Calls the provider with a good access token. */
  read: <T>(call: (reader: Reader) => Promise<T>) => Promise<T>;
  counts: { added: number; updated: number };
}
