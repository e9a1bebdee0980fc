import type { Firing } from '../gear/gear-usage';
import {
  PUBLIC_KINDS,
  publicViewOf,
  type PublicKind
} from '../public-api/public-records';
import type { Entity } from '../schemas/kinds';
import type { Settings } from '../schemas/settings.schema';

const FORMAT_VERSION = 2;

export interface AccountContents {
  email: string;
  exportedAt: string;
  settings: Settings;
  /** Newest first. */
  summaries: readonly Firing[];
  list(kind: PublicKind): Iterable<Entity<PublicKind>>;
}

/** Every record as the REST API shows it: one JSON document, in parts, with a record to a line. */
export function* accountJson({
  list,
  summaries,
  ...account
}: AccountContents): Generator<string> {
  const view = publicViewOf(summaries);

  yield JSON.stringify({ formatVersion: FORMAT_VERSION, ...account }).slice(
    0,
    -1
  );

  for (const kind of PUBLIC_KINDS) {
    let separator = '\n';

    yield `,\n"${kind}":[`;

    for (const { id, ...stored } of list(kind)) {
      yield separator + JSON.stringify(view(kind, id, stored));
      separator = ',\n';
    }

    yield '\n]';
  }

  yield '}\n';
}
