import { KINDS, type Entity, type Kind } from '../schemas/kinds';
import type { Settings } from '../schemas/settings.schema';
import { unpackShots } from '../sessions/packed-shots';

const FORMAT_VERSION = 1;

export interface AccountContents {
  email: string;
  exportedAt: string;
  settings: Settings;
  list<K extends Kind>(kind: K): readonly Entity<K>[];
}

function withReadableShots(session: Entity<'sessions'>) {
  return {
    ...session,
    shots: unpackShots(session.shots).map(shot => ({
      ...shot,
      firedAt:
        shot.firedAt === undefined
          ? undefined
          : new Date(shot.firedAt).toISOString()
    }))
  };
}

function* jsonList<Item>(
  name: string,
  items: readonly Item[],
  shape: (item: Item) => unknown
): Generator<string> {
  yield `,\n"${name}":[`;

  for (const [at, item] of items.entries()) {
    yield (at === 0 ? '\n' : ',\n') + JSON.stringify(shape(item));
  }

  yield '\n]';
}

/** Every record as one JSON document, in parts, with a record to a line. */
export function* accountJson({
  list,
  ...account
}: AccountContents): Generator<string> {
  yield JSON.stringify({ formatVersion: FORMAT_VERSION, ...account }).slice(
    0,
    -1
  );

  for (const kind of KINDS) {
    if (kind === 'sessions') {
      yield* jsonList(kind, list(kind), withReadableShots);
    } else if (kind !== 'settings') {
      yield* jsonList(kind, list(kind), record => record);
    }
  }

  yield '}\n';
}
