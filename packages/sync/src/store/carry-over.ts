import { importedSessionId } from '@shooting/domain/schemas/derived-ids';
import { KINDS, type Entity } from '@shooting/domain/schemas/kinds';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import type { RecordStore, RecordWrite } from './record-store';

/**
 * Copies a store into another account of the same person, for when a server lost the first one.
 * What the new account already has is left alone, so running it again after a kill is harmless.
 */
export async function carryOver(
  from: RecordStore,
  to: RecordStore,
  toUserId: string
): Promise<void> {
  // An imported session's id comes from its owner's, and a new link must find it under that id.
  const idOf = (session: Entity<'sessions'>) => {
    const card = getFirstCard(session);

    return card
      ? importedSessionId(toUserId, card.source, card.id)
      : session.id;
  };
  const deleted = from.restorableSessions();
  const newIds = new Map(
    [...from.list('sessions'), ...deleted].map(session => [
      session.id,
      idOf(session)
    ])
  );
  const renamed = (id: string) => newIds.get(id) ?? id;

  const writes = KINDS.flatMap(kind =>
    [...from.list(kind), ...(kind === 'sessions' ? deleted : [])].flatMap(
      entity => {
        const id = renamed(entity.id);
        const data =
          'linkedSessionId' in entity && entity.linkedSessionId
            ? { ...entity, linkedSessionId: renamed(entity.linkedSessionId) }
            : entity;
        const copy = [
          { kind, id, data },
          ...('deletedAt' in entity ? [{ kind, id, data: null }] : [])
        ];

        return to.database.ids(kind).has(id) ? [] : (copy as RecordWrite[]);
      }
    )
  );

  await to.saveMany(writes, 'undo');
}
