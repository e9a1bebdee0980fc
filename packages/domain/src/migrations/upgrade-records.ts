import { toJson } from '../json';
import { getDismissalId } from '../schemas/dismissal.schema';
import {
  newestFirst,
  summariseSession,
  type SessionSummary
} from '../sessions/session-summary';
import type {
  AccountUpgrade,
  OldAccount,
  UpgradedRecord
} from './account-upgrades';
import { GEAR_UPGRADES } from './gear-format-1';
import {
  listDeclinedOffers,
  upgradeSession,
  type SessionFormat1
} from './session-format-1';

const ACCOUNT_UPGRADES: AccountUpgrade[] = [...GEAR_UPGRADES];

type Fields = Record<string, unknown>;

export interface OldRecord {
  kind: string;
  id: string;
  data: Fields | null;
  deletedAt?: string;
}

function isOldSession(
  kind: string,
  data: object | null
): data is SessionFormat1 {
  return kind === 'sessions' && data !== null && !('capture' in data);
}

/** One record's content in today's format. Running it again changes nothing. */
export function upgradeContent(
  kind: string,
  data: Fields | null
): Fields | null {
  return isOldSession(kind, data) ? upgradeSession(data) : data;
}

/** Takes each of an account's format 1 records, then gives what must be written besides their own upgrade. */
export class AccountUpgrader {
  private readonly summaries: SessionSummary[] = [];
  private readonly others: OldRecord[] = [];
  private readonly dismissals = new Map<string, UpgradedRecord>();

  add(record: OldRecord): void {
    const { kind, id, data, deletedAt } = record;

    if (isOldSession(kind, data)) {
      for (const offer of listDeclinedOffers(id, data)) {
        const offerId = getDismissalId(offer);

        this.dismissals.set(offerId, {
          kind: 'dismissals',
          id: offerId,
          data: offer
        });
      }

      if (!deletedAt) {
        this.summaries.push(summariseSession(id, upgradeSession(data)));
      }
    } else if (data && !deletedAt) {
      this.others.push(record);
    }
  }

  finish(): UpgradedRecord[] {
    return toJson([...this.dismissals.values(), ...this.run(this.others)]);
  }

  /** Another version of a record, such as a conflict copy, as if the account held it. Undefined when it needs no change. */
  upgradeCopy(copy: OldRecord): Fields | undefined {
    const isIt = ({ kind, id }: OldRecord) =>
      kind === copy.kind && id === copy.id;

    if (!copy.data || copy.kind === 'sessions') {
      return undefined;
    }

    return toJson(
      this.run([...this.others.filter(each => !isIt(each)), copy]).filter(isIt)
    )[0]?.data;
  }

  private run(others: readonly OldRecord[]): UpgradedRecord[] {
    const account: OldAccount = {
      summaries: this.summaries.sort(newestFirst),
      list: <Old>(kind: string) =>
        others
          .filter(record => record.kind === kind)
          .map(({ id, data }) => ({ ...(data as Old), id }))
    };

    return ACCOUNT_UPGRADES.flatMap(upgrade => upgrade(account));
  }
}
