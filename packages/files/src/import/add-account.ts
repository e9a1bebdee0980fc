import type { ExportedRecord } from '@shooting/domain/export/account-json';
import type { ImportHistory } from '@shooting/domain/import/import-history';
import { findHolder } from '@shooting/domain/import/plan-import';
import { isSameJson } from '@shooting/domain/json';
import type { Data, Kind } from '@shooting/domain/schemas/kinds';
import {
  annotationsSchema,
  type Session
} from '@shooting/domain/schemas/session.schema';
import {
  DEFAULT_SETTINGS,
  isSettingKey
} from '@shooting/domain/schemas/settings.schema';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import { mapInSteps, type Steps } from '@shooting/domain/steps';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { pick } from 'es-toolkit/object';
import { OWN_TABLE } from './add-sheet';
import type { ImportDraft } from './import-draft';
import { createPresenceFinder, type Presence } from './import-journal';
import { replaceIds } from '@shooting/domain/changes/record-ids';

export interface KnownRecord extends ExportedRecord {
  /** Its id in this account. */
  localId: string;
  presence: Presence;
}

function isDefaultSetting({ kind, id, data }: ExportedRecord): boolean {
  return (
    kind === 'settings' &&
    isSettingKey(id) &&
    isSameJson(data.value, DEFAULT_SETTINGS[id])
  );
}

export function identifyRecords(
  records: readonly ExportedRecord[],
  store: RecordStore,
  history: ImportHistory
): Steps<KnownRecord[]> {
  const findPresence = createPresenceFinder(store);

  return mapInSteps(
    records.filter(record => !isDefaultSetting(record)),
    [0, 1],
    record => {
      const presence = findPresence(record.kind, record.id);
      const session =
        record.kind === 'sessions' && presence === 'new'
          ? (record.data as Session)
          : undefined;
      const card = session && getFirstCard(session);
      // The server knows a provider's session by an id that it derives from the user's, and would fetch it again under that.
      const localId =
        (card &&
          (findHolder(card, history)?.id ??
            (session.capture.via === 'provider' &&
              history.getSessionId(card)))) ||
        record.id;

      return {
        ...record,
        localId,
        presence:
          localId === record.id ? presence : findPresence(record.kind, localId)
      };
    }
  );
}

/** This account may have the session by another road, without what the user added to it in the old one. */
function completeSession(
  stored: Session,
  exported: Session,
  isSameId: boolean
): Session {
  if (!isSameId) {
    return {
      ...pick(exported, [
        ...annotationsSchema.keyof().options,
        'shotRoles',
        'unscoredAfter'
      ]),
      ...stored
    };
  }

  return getFirstCard(stored)?.source === OWN_TABLE &&
    getFirstCard(exported)?.source !== OWN_TABLE
    ? { ...exported, notes: stored.notes }
    : stored;
}

/** Adds what the account lacks. What it has is never replaced, since that may be newer. */
export function* addAccount(
  draft: ImportDraft,
  records: readonly KnownRecord[],
  restoresDeleted: boolean
): Steps<void> {
  const newIds = new Map(
    records
      .filter(({ id, localId }) => id !== localId)
      .map(({ id, localId }) => [id, localId])
  );

  yield* mapInSteps(
    records,
    [0, 1],
    ({ kind, id, localId, data, presence }) => {
      const isCounted = kind !== 'settings';

      if (presence === 'deleted' && !restoresDeleted) {
        draft.skipped.deleted += Number(isCounted);
      } else if (
        !draft.has(kind, localId) &&
        !draft.target.store.peek(kind, localId)
      ) {
        draft.put(kind, localId, replaceIds(data, newIds) as Data<Kind>, {
          isCopy: true
        });
      } else {
        const stored =
          kind === 'sessions'
            ? draft.history.read(localId)?.session
            : undefined;
        const completed =
          stored && completeSession(stored, data as Session, id === localId);

        if (completed && !isSameJson(completed, stored)) {
          draft.put('sessions', localId, completed);
        } else {
          draft.skipped.known += Number(isCounted);
        }
      }
    }
  );
}
