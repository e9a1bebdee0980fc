import assert from 'node:assert/strict';
import { toJson } from '@shooting/domain/json';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import type { Row } from '@shooting/sync/protocol/apply-operations';
import {
  recordKey,
  type SyncRequest,
  type SyncResponse
} from '@shooting/sync/protocol/messages';
import { isSameState } from '@shooting/sync/protocol/record-state';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { Lineage, getVersion } from './lineage';

export const LATER_FIELD = { fromLaterRelease: { wind: [3, 4] } };

function assertConverged(store: RecordStore, rows: readonly Row[]): void {
  assert.deepEqual(
    store.outbox.state().unsent,
    [],
    'Something was never uploaded.'
  );
  assert.deepEqual(
    store.database.listAddresses().map(recordKey).sort(),
    rows.map(recordKey).sort(),
    'The devices did not converge.'
  );

  for (const row of rows.filter(({ kind }) => kind === 'sessions')) {
    const summary = row.deletedAt
      ? undefined
      : summariseSession(row.id, row.data as Session);

    assert.ok(
      isSameState(store.database.read(row)!, row),
      'The devices did not converge.'
    );
    assert.deepEqual(
      toJson(store.summaries.get(row.id)),
      toJson(summary),
      'A summary is stale.'
    );
  }
}

/** Knows what each device saved, and holds the outcome against it. */
export class FuzzJudge {
  /** Of the records of a kind that this release does not know. */
  readonly laterRecordIds: string[] = [];
  private readonly lineages = new Map<string, Lineage>();
  private readonly falseConflicts: string[] = [];

  getLineage(id: string): Lineage {
    const lineage = this.lineages.get(id) ?? new Lineage();

    this.lineages.set(id, lineage);

    return lineage;
  }

  /** A conflict is true only if neither side had seen the other. */
  noteConflicts({ operations }: SyncRequest, { results }: SyncResponse): void {
    results.forEach((result, at) => {
      const operation = operations[at]!;

      if (result.outcome === 'conflict') {
        const lineage = this.getLineage(operation.id);
        const mine = getVersion(operation);
        const theirs = getVersion(result.current);

        if (
          !mine ||
          !theirs ||
          lineage.descends(mine, theirs) ||
          lineage.descends(theirs, mine)
        ) {
          this.falseConflicts.push(`${mine} against ${theirs}`);
        }
      }
    });
  }

  assertSound(rows: readonly Row[], stores: readonly RecordStore[]): void {
    const sessions = rows.filter(({ kind }) => kind === 'sessions');
    const later = rows.filter(({ kind }) => kind !== 'sessions');
    const losingCopies = stores.flatMap(
      store => store.outbox.state().conflicts
    );

    for (const [id, lineage] of this.lineages) {
      const kept = [
        sessions.find(row => row.id === id),
        ...losingCopies.filter(copy => copy.id === id).map(({ mine }) => mine)
      ];

      assert.deepEqual(
        lineage.lostVersions(kept.map(getVersion)),
        [],
        'A saved version was lost.'
      );
    }

    const laterParts = sessions
      .flatMap(({ data }) => (data ? [data as Session] : []))
      .filter(({ capture }) => capture.via === 'manual')
      .flatMap((session): unknown[] => [session, session.capture])
      .concat(later.map(({ data }) => data));

    for (const part of laterParts) {
      assert.deepEqual(
        (part as typeof LATER_FIELD).fromLaterRelease,
        LATER_FIELD.fromLaterRelease,
        'An unknown field was lost.'
      );
    }

    assert.deepEqual(
      later.map(({ id }) => id).sort(),
      this.laterRecordIds.sort(),
      'A record of an unknown kind was lost.'
    );
    assert.deepEqual(this.falseConflicts, [], 'A conflict was false.');
    stores.forEach(store => assertConverged(store, rows));
  }
}
