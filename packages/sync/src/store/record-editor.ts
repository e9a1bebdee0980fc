import type { Difference, Side } from '@shooting/domain/changes/merger';
import { isSameJson } from '@shooting/domain/json';
import {
  recordKey,
  type RecordAddress,
  type RecordState
} from '../protocol/messages';
import { isSameState, pickState, toTombstone } from '../protocol/record-state';
import type { Batch, ChangeCause, LocalDatabase } from './local-database';
import { editRecord } from './local-edit';
import { mergeStates } from './merge-states';

/** Takes back only what its write changed. Rejects with ClashError when that has changed again. */
export type Undo = () => Promise<void>;

/** What a write gives when it changed nothing, such as a second Delete. */
export const NOTHING_TO_UNDO: Undo = async () => undefined;

export type Clash = RecordAddress & Difference;

/** The same values were changed elsewhere meanwhile, and nothing was written. */
export class ClashError extends Error {
  override name = 'ClashError';

  constructor(
    readonly clashes: readonly Clash[],
    /** Writes again, with one side's value for each clash. */
    readonly settle: (winner: Side) => Promise<Undo>
  ) {
    super('The record was changed elsewhere meanwhile.');
  }
}

interface Answer {
  winner: Side;
  clashes: readonly Clash[];
}

const NO_RECORD: RecordState = { data: null };

/** The user's edits within one batch. */
export class Edits {
  readonly clashes: Clash[] = [];
  readonly steps = new Map<
    string,
    RecordAddress & { before: RecordState; after: RecordState }
  >();
  /** The other keys that it removed, with their values. */
  readonly removed = new Map<string, unknown>();

  constructor(
    readonly batch: Batch,
    private readonly now: () => number,
    private readonly winner: Side
  ) {}

  removeValue(key: string, value: unknown): void {
    this.batch.setValue(key, undefined);
    this.removed.set(key, value);
  }

  /** Without a base, `mine` replaces the record. Without content, it deletes it. */
  apply(
    { kind, id }: RecordAddress,
    { base, mine }: { base?: RecordState; mine: RecordState }
  ): void {
    const address = { kind, id };
    const theirs = pickState(this.batch.read(address) ?? NO_RECORD);
    const { merged, clashes } = base
      ? mergeStates(address, { base, mine, theirs }, this.winner)
      : { merged: mine, clashes: [] };
    const isDeletion = !merged.data || merged.deletedAt;

    this.clashes.push(...clashes.map(clash => ({ ...address, ...clash })));

    if (
      isDeletion
        ? !theirs.data || theirs.deletedAt
        : isSameState(merged, theirs)
    ) {
      return;
    }

    const after = isDeletion
      ? toTombstone(
          kind,
          merged.data ?? theirs.data,
          merged.deletedAt ?? new Date(this.now()).toISOString()
        )
      : merged;
    const key = recordKey(address);

    editRecord(this.batch, address, after);
    this.steps.set(key, {
      ...address,
      before: this.steps.get(key)?.before ?? theirs,
      after
    });
  }
}

/** The one path of every write that the user makes on this device. */
export class RecordEditor {
  constructor(
    private readonly database: LocalDatabase,
    private readonly now: () => number
  ) {}

  async edit(
    cause: ChangeCause,
    fill: (edits: Edits) => void,
    answer?: Answer
  ): Promise<Undo> {
    const { steps, removed } = await this.database.write(cause, batch => {
      const edits = new Edits(batch, this.now, answer?.winner ?? 'mine');
      const { clashes } = edits;

      fill(edits);

      // An answer holds only for the values that the user was shown.
      if (clashes.length > 0 && !isSameJson(clashes, answer?.clashes)) {
        throw new ClashError(clashes, winner =>
          this.edit(cause, fill, { winner, clashes })
        );
      }

      return edits;
    });

    return steps.size + removed.size === 0
      ? NOTHING_TO_UNDO
      : async () => {
          await this.edit('undo', edits => {
            removed.forEach((value, key) => edits.batch.setValue(key, value));
            steps.forEach(step =>
              edits.apply(step, { base: step.after, mine: step.before })
            );
          });
        };
  }
}
