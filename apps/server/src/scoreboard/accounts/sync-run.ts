import type { ServiceContext } from '../link-service';
import type { AccountProvider, Reader } from '../provider';
import type { Link } from '../scoreboard.table';

export type AccountContext = ServiceContext<AccountProvider>;

/** One turn of syncing one link. */
export interface SyncRun {
  context: AccountContext;
  /** As it was when the turn began. */
  link: Link;
  /** The user asked, so nothing waits for its retry time. */
  isRequested: boolean;
  /** True once the turn should end, at the next point from which it can resume. */
  isOver: () => boolean;
  /** Calls the provider with a good access token. */
  read: <T>(call: (reader: Reader) => Promise<T>) => Promise<T>;
  counts: { added: number; updated: number };
  /** Set when only part of the list could be read. */
  isListCutOff?: boolean;
}
