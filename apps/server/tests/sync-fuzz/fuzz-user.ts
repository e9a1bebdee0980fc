import assert from 'node:assert/strict';
import { createImportHistory } from '@shooting/domain/import/import-history';
import { planImport } from '@shooting/domain/import/plan-import';
import { toJson } from '@shooting/domain/json';
import type { Entity, Kind } from '@shooting/domain/schemas/kinds';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { packShots, unpackShots } from '@shooting/domain/sessions/packed-shots';
import { editRecord } from '@shooting/sync/store/local-edit';
import { ClashError } from '@shooting/sync/store/record-editor';
import type { SeededRandom } from '@shooting/testing/sample/seeded-random';
import { makeSession } from '@shooting/testing/sample/session-fields';
import type { FuzzDevice } from './fuzz-device';
import { LATER_FIELD, type FuzzJudge } from './fuzz-judge';
import { getVersion } from './lineage';

const kind = 'sessions';

export function listNines(count: number) {
  const shot = {
    seriesNo: 1,
    value: 9,
    hasDecimal: false,
    isX: false,
    isWarmup: false
  };

  return Array.from({ length: count }, (_, at) => ({ ...shot, index: at + 1 }));
}

function withShot(session: Session, place: number, value: number): Session {
  const shots = unpackShots(session.capture.shots).map((shot, at) =>
    at === place ? { ...shot, value } : shot
  );

  return session.capture.via === 'manual'
    ? { ...session, capture: { ...session.capture, shots: packShots(shots) } }
    : session;
}

/** What a shooter does on a device. Each write has a note of its own, which names its version. */
export class FuzzUser {
  private readonly forms = new Map<FuzzDevice, Entity<'sessions'>>();
  private writes = 0;
  private fileShots = 0;

  constructor(
    private readonly userId: string,
    private readonly random: SeededRandom,
    private readonly judge: FuzzJudge
  ) {}

  async act(device: FuzzDevice): Promise<void> {
    const { random } = this;
    const { store } = device;
    const known = [...store.list(kind), ...store.listDeleted(kind)];
    const session = known[random.int(0, known.length - 1)];
    const form = this.forms.get(device);
    const dice = random.next();

    if (form && dice < 0.35) {
      this.forms.delete(device);
      await this.saveForm(device, form);
    } else if (dice > 0.9) {
      await this.importFile(device);
    } else if (!session || random.chance(0.15)) {
      await this.add(device);
    } else if (random.chance(0.2)) {
      await ('deletedAt' in session
        ? this.deleteForGood(device, session.id)
        : this.write(device, session.id, () => store.remove(kind, session.id)));
    } else {
      await this.write(device, session.id, notes =>
        store.save(kind, session.id, {
          ...withShot(session, 0, this.writes % 9),
          notes,
          unscoredRounds: this.writes % 9
        })
      );
    }

    const opened = session && store.get(kind, session.id);

    if (opened && !this.forms.has(device)) {
      this.forms.set(device, opened);
    }
  }

  async restoreLosingCopy(device: FuzzDevice): Promise<void> {
    const { outbox, database } = device.store;
    const [conflict] = outbox.state().conflicts;

    if (!conflict) {
      return;
    }

    const { id } = conflict;
    const current = getVersion(database.read(conflict));
    const lineage = this.judge.getLineage(id);
    const notes = `note ${++this.writes}`;
    const { data } = outbox.previewRestore(conflict).mine;

    if (data) {
      await outbox.restoreMine(conflict);
      // Edited at once, so that no version stands twice in the lineage.
      lineage.add(notes, current);
      lineage.add(notes, getVersion(conflict.mine));
      await device.store.save(kind, id, { ...(data as Session), notes });
    }
  }

  private async write(
    device: FuzzDevice,
    id: string,
    work: (notes: string) => Promise<unknown>
  ): Promise<void> {
    const read = () => getVersion(device.store.database.read({ kind, id }));
    const notes = `note ${++this.writes}`;
    const before = read();
    const isSaved = await device.survives(() => work(notes));
    const version = read();

    assert.ok(
      !isSaved || version === notes || version?.startsWith('deleted'),
      'A save left no trace.'
    );

    if (version && version !== before) {
      this.judge.getLineage(id).add(version, before);
    }
  }

  /** The user gives up the session's losing copies with it. */
  private async deleteForGood(device: FuzzDevice, id: string): Promise<void> {
    const { store } = device;
    const copies = store.outbox
      .state()
      .conflicts.filter(each => each.id === id);

    await this.write(device, id, () => store.deleteForGood(kind, [id]));

    if (!device.store.database.read({ kind, id })?.data) {
      copies.forEach(({ mine }) =>
        this.judge.getLineage(id).giveUp(getVersion(mine))
      );
    }
  }

  /** As a later release would: with fields, and a record of a kind, that this one does not know. */
  private async add(device: FuzzDevice): Promise<void> {
    const { database } = device.store;
    const id = this.random.id();
    const other = { kind: 'drills' as Kind, id };
    const session = makeSession({ shots: packShots(listNines(3)) });
    const capture = { ...session.capture, ...LATER_FIELD };

    await this.write(device, id, notes =>
      database.write('save', batch => {
        const data = { ...session, ...LATER_FIELD, capture, notes };

        editRecord(batch, { kind, id }, { data });

        if (this.random.chance(0.3)) {
          editRecord(batch, other, { data: LATER_FIELD });
        }
      })
    );

    if (database.read(other)) {
      this.judge.laterRecordIds.push(id);
    }
  }

  /** The form changes the note and the second shot of the copy that it opened. */
  private saveForm(device: FuzzDevice, base: Entity<'sessions'>) {
    const { store } = device;
    const { id } = base;
    const value = ((unpackShots(base.capture.shots)[1]?.value ?? 0) + 1) % 10;

    return this.write(device, id, async notes => {
      const latest = store.get(kind, id);
      const change = (session: Session) => ({
        ...withShot(session, 1, value),
        notes
      });

      await store
        .saveMany([{ kind, id, base, data: change(base) }])
        .catch((error: unknown) =>
          error instanceof ClashError
            ? error.settle('mine')
            : Promise.reject(error)
        );

      if (latest) {
        assert.deepEqual(
          toJson(store.get(kind, id)),
          toJson(change(latest)),
          'A form undid a change from elsewhere.'
        );
      }
    });
  }

  /** Each time, the range's file has one more shot. */
  private async importFile(device: FuzzDevice): Promise<void> {
    const { store } = device;
    const history = createImportHistory({
      userId: this.userId,
      summaries: store.summaries.all(),
      deleted: store.listDeleted(kind),
      read(id) {
        const record = store.database.read({ kind, id });

        return (
          record && {
            id,
            session: (record.data ?? undefined) as Session | undefined,
            isDeleted: Boolean(record.deletedAt)
          }
        );
      }
    });
    const card = {
      via: 'file',
      source: 'range-file',
      id: 'card',
      startedAt: Date.UTC(2026, 4),
      disciplineHint: '10m-air-pistol',
      shots: listNines(++this.fileShots)
    } as const;
    const { outcome, writes } = planImport([card], history, {
      timeZone: 'Europe/Madrid'
    });

    for (const { id, session } of outcome === 'deleted' ? [] : writes) {
      await this.write(device, id, notes =>
        store.save(kind, id, { ...session, notes })
      );
    }
  }
}
