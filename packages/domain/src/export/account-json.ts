import type { Firing } from '../gear/gear-usage';
import { PUBLIC_KINDS, createPublicView } from '../public-api/public-records';
import { KINDS, type Entity, type Kind } from '../schemas/kinds';
import type { Settings } from '../schemas/settings.schema';

export const EXPORT_FORMAT = 3;

/** A record of an export, as it is stored. */
export interface ExportedRecord {
  kind: Kind;
  id: string;
  data: Record<string, unknown>;
}

export interface AccountContents {
  email: string;
  exportedAt: string;
  settings: Settings;
  /** Newest first. */
  summaries: readonly Firing[];
  list(kind: Kind): Iterable<Entity<Kind>>;
}

/**
 * Every record as the REST API shows it: one JSON document, in parts, with a record to a line.
 * That view leaves some things out, so each record also carries its `stored` form, which an import restores.
 */
export function* accountJson({
  list,
  summaries,
  ...account
}: AccountContents): Generator<string> {
  const view = createPublicView(summaries);

  yield JSON.stringify({ formatVersion: EXPORT_FORMAT, ...account }).slice(
    0,
    -1
  );

  for (const kind of KINDS.filter(each => each !== 'settings')) {
    const publicKind = PUBLIC_KINDS.find(each => each === kind);
    let separator = '\n';

    yield `,\n"${kind}":[`;

    for (const { id, ...stored } of list(kind)) {
      yield (
        separator +
        JSON.stringify({
          id,
          ...(publicKind && view(publicKind, id, stored)),
          stored
        })
      );
      separator = ',\n';
    }

    yield '\n]';
  }

  yield '}\n';
}
