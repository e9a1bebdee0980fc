import assert from 'node:assert/strict';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import type { Row } from '@shooting/sync/protocol/apply-operations';
import type {
  SyncRequest,
  SyncResponse
} from '@shooting/sync/protocol/messages';
import { isSameState } from '@shooting/sync/protocol/record-state';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { Lineage, versionOf } from './lineage';

function assertConverged(store: RecordStore, rows: readonly Row[]): void {
  assert.deepEqual(
    store.outbox.state().unsent,
    [],
    'Something was never uploaded.'
  );
  assert.deepEqual(
    [...store.database.ids('sessions')].sort(),
    rows.map(({ id }) => id).sort(),
    'The devices did not converge.'
  );

  for (const row of rows) {
    const summary = row.deletedAt
      ? undefined
      : summariseSession(row.id, row.data as Session);

    assert.ok(
      isSameState(store.database.read(row)!, row),
      'The devices did not converge.'
    );
    assert.equal(
      JSON.stringify(store.summaries.get(row.id)),
      JSON.stringify(summary),
      'A summary is stale.'
    );
  }
}

/** Knows what each device saved, and holds the outcome against it. */
export class FuzzJudge {
  private readonly lineages = new Map<string, Lineage>();
  private readonly inDoubt = new Set<string>();
  private readonly falseConflicts: string[] = [];

  lineageOf(id: string): Lineage {
    const lineage = this.lineages.get(id) ?? new Lineage();

    this.lineages.set(id, lineage);

    return lineage;
  }

  /** A restore forgets whether an unanswered operation was applied, so its record may conflict needlessly. */
  excuseUnanswered({ outbox, database }: RecordStore): void {
    for (const address of outbox.state().unsent) {
      if (database.read(address)?.sent) {
        this.inDoubt.add(address.id);
      }
    }
  }

  /** A conflict is true only if neither side had seen the other. */
  noteConflicts({ operations }: SyncRequest, { results }: SyncResponse): void {
    results.forEach((result, at) => {
      const operation = operations[at]!;

      if (result.outcome === 'conflict' && !this.inDoubt.has(operation.id)) {
        const lineage = this.lineageOf(operation.id);
        const mine = versionOf(operation);
        const theirs = versionOf(result.current);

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
    const losingCopies = stores.flatMap(
      store => store.outbox.state().conflicts
    );

    for (const [id, lineage] of this.lineages) {
      const kept = [
        rows.find(row => row.id === id),
        ...losingCopies.filter(copy => copy.id === id).map(({ mine }) => mine)
      ];

      assert.deepEqual(
        lineage.lostVersions(kept.map(versionOf)),
        [],
        'A saved version was lost.'
      );
    }

    assert.deepEqual(this.falseConflicts, [], 'A conflict was false.');
    stores.forEach(store => assertConverged(store, rows));
  }
}
